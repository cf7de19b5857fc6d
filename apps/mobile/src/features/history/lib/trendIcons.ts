export const TREND_ICONS = {
  rising: 'arrow-top-right',
  falling: 'arrow-bottom-right',
  steady: 'arrow-right',
} as const;
