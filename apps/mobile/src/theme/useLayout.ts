import { useWindowDimensions } from 'react-native';

import { BREAKPOINT } from './tokens';

export interface Layout {
  /** Destinations sit in a rail, rather than in bottom tabs. */
  hasRail: boolean;
  /** Details open beside the content, rather than over it. */
  hasSidePanel: boolean;
}

/** Follows the window, so that split screens and rotation work. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  // A phone on its side has no height to spare for bottom tabs or a pull-up panel.
  const isSquat = width > height * 1.6 && width > 560;
  return {
    hasRail: isSquat || width >= BREAKPOINT.rail,
    hasSidePanel: isSquat || width >= BREAKPOINT.sidePanel,
  };
}
