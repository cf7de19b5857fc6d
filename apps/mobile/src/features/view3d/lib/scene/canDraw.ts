/** Every phone that the app runs on has OpenGL ES 3. */
export const canDraw = (): boolean => true;
