export { getLampColor, mixColors } from './lampColor';
export { PALETTES, type Palette, type Scheme, type Tone } from './palette';
export { COMFORT_COLORS, PLAN_COLORS, type PlanColors } from './planColors';
export { SchemeContext } from './schemeContext';
export { getSkyColors } from './skyColor';
export * from './tokens';
export { useLayout } from './useLayout';
export { usePalette, useScheme } from './useTheme';
