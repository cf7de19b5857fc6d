import type { canDraw as canDrawNatively } from './canDraw';

let hasWebGl = false;

/** Asked first, since three reports a missing WebGL 2 only after it has logged errors. */
export const canDraw: typeof canDrawNatively = () => {
  if (hasWebGl) return true;
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  hasWebGl = context !== null;
  return hasWebGl;
};
