const light = {
  page: '#F7F3EE',
  surface: '#FFFFFF',
  /** A quiet well inside a surface. */
  inset: '#F7F3EE',
  border: '#E5DFD8',
  /** An outline that alone marks a control. */
  outline: '#9F8970',
  scrim: 'rgba(0, 0, 0, 0.35)',
  text: '#2C2825',
  muted: '#645E5A',
  accent: '#8F4D33',
  /** Washes are for decoration, lines and tracks, never for text. */
  accentWash: '#C4785A',
  accentTint: '#E8D5CC',
  button: '#B36040',
  onButton: '#FFFFFF',
  success: '#506D53',
  successWash: '#7A9E7E',
  successTint: '#DCE8DD',
  warning: '#7F652D',
  warningWash: '#C4A35A',
  warningTint: '#F0E8D4',
  danger: '#9C4E4E',
  dangerWash: '#B87070',
  dangerTint: '#EDE0E0',
  cool: '#3D6585',
  coolTint: '#DCE8F1',
  /** A lit lamp's marker. */
  lamp: '#F6C56F',
  onLamp: '#3A2A0E',
  /** A lit lamp's tile, and its icon there. */
  lampTint: '#FBE9C6',
  lampInk: '#7A520B',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#1E1C1A',
  surface: '#2A2724',
  inset: '#1E1C1A',
  border: '#3D3834',
  outline: '#786F67',
  scrim: 'rgba(0, 0, 0, 0.55)',
  text: '#F0EBE6',
  muted: '#B0ACA6',
  accent: '#D9A08B',
  accentWash: '#D4927A',
  accentTint: '#4A3F3A',
  button: '#D4927A',
  onButton: '#1E1C1A',
  success: '#8FB393',
  successWash: '#8FB393',
  successTint: '#2F3A30',
  warning: '#D4B86A',
  warningWash: '#D4B86A',
  warningTint: '#3A3528',
  danger: '#C98787',
  dangerWash: '#C88484',
  dangerTint: '#3A2E2E',
  cool: '#93B8D6',
  coolTint: '#2A353E',
  lamp: '#F6C56F',
  onLamp: '#3A2A0E',
  lampTint: '#483A22',
  lampInk: '#F6C56F',
};

export const PALETTES = { light, dark };

export type Scheme = keyof typeof PALETTES;

/** The roles that may colour text, or an icon that carries meaning. */
export type Tone = 'text' | 'muted' | 'accent' | 'success' | 'warning' | 'danger' | 'cool';
