export { OverlayOutlet, OverlayProvider } from './Overlay';
export { useIsSheetOpen } from './useIsSheetOpen';
