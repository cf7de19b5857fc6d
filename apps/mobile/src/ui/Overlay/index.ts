export { OverlayOutlet, OverlayProvider } from './Overlay';
export { useIsSheetOpen } from './useIsSheetOpen';
export { SEE_THROUGH_MODAL } from './Overlay.const';
