import { createContext } from 'react';

import type { LabelBoard } from './labelBoard';

export interface LabelHost {
  /** Places them. */
  board: LabelBoard;
  /** True if the touch now ending moved the camera, and so must not count as a tap. */
  isMoving(): boolean;
}

export const LabelHostContext = createContext<LabelHost | null>(null);
