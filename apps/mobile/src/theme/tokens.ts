import { Platform } from 'react-native';

export const SPACE = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { xs: 6, sm: 8, field: 12, control: 14, card: 16, round: 999 } as const;

export const TOUCH_TARGET = 48;
export const PRESSED_OPACITY = 0.85;
export const DISABLED_OPACITY = 0.45;
export const MOTION_MS = 250;

// A browser would fall back to a serif for scripts that Inter lacks.
const getFamily = (name: string) =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const FONT = {
  regular: getFamily('Inter_400Regular'),
  medium: getFamily('Inter_500Medium'),
  semibold: getFamily('Inter_600SemiBold'),
  icons: 'MaterialCommunityIcons',
} as const;

export const TYPE = {
  title: { fontFamily: FONT.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  reading: { fontFamily: FONT.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 22 },
  subtitle: { fontFamily: FONT.medium, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  name: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: FONT.regular, fontSize: 11, lineHeight: 14 },
} as const;

export type TypeStyle = keyof typeof TYPE;

/** Window widths from which the rail, and then the side panel, fit. */
export const BREAKPOINT = { rail: 768, sidePanel: 900 } as const;

export const RAIL_WIDTH = 88;
export const SIDE_PANEL_WIDTH = 380;

/** Keeps lines and forms readable on a wide screen. */
export const COLUMN_WIDTH = 680;
