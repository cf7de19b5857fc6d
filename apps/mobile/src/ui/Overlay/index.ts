export { OverlayOutlet, OverlayProvider } from './Overlay';
