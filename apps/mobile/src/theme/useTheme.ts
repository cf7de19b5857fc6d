import { useContext } from 'react';

import { PALETTES, type Palette, type Scheme } from './palette';
import { SchemeContext } from './schemeContext';

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
