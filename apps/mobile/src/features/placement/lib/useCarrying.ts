import { useState } from 'react';
import { createStore } from 'zustand';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import type { Point } from '@/domain/plan/plan.schema';

export interface Carried {
  /** The device under the finger. */
  accessory: AccessoryInfo;
  /** In the window's points if it came from the list, else in metres. */
  at: Point;
  /** Where the drag began. */
  from: 'list' | 'plan';
}

export type Carrying = ReturnType<typeof useCarrying>;

/** The device being dragged, in a store so that only its ghost is redrawn. */
export function useCarrying() {
  return useState(() => createStore<Carried | null>(() => null))[0];
}
