/** The largest home that the app opens. */
export const MOST_ACCESSORIES = 8000;
