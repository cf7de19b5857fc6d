export { Viewport } from './Viewport';
export { toLayer } from './camera';
export { ViewportSvg } from './-Svg';
export type { Frame, ViewportHandle } from './Viewport.typings';
export { useWheel } from './useWheel';
