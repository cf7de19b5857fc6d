import { createContext } from 'react';

import type { Scheme } from './palette';

/** The root gives the system's scheme. The map at night and the rest screen give their own. */
export const SchemeContext = createContext<Scheme>('light');
