export { ViewportSvg } from './Viewport-Svg';
