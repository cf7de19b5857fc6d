import { create } from 'zustand';

import { useMapStore } from '@/store/mapStore';
import { onScopeOpened } from '@/store/scopes';

import type { Pose } from './camera/camera';
import type { Subject } from './stage/stage';
import type { Arrangement } from './stage/shelves';

export const LAYERS = ['environment', 'security'] as const;
export type Layer = (typeof LAYERS)[number];

interface ViewState {
  /** The one in front. */
  layer: Layer;
  /** While nothing is being looked at closely. */
  arrangement: Arrangement;
  /** The room whose details are open. */
  roomKey: string | null;
  /** The device that the camera has flown to. */
  deviceId: string | null;
  /** Where that room or device is. Null for one that is not on the plan. */
  subject: Subject | null;
  /** The past moment that is being replayed, in epoch milliseconds. */
  replayAt: number | null;
  /** Where the user left the camera, if they had moved it. */
  leftPose: Pose | null;
}

const OVERVIEW = { roomKey: null, deviceId: null, subject: null };
const AT_REST: ViewState = {
  ...OVERVIEW,
  layer: 'environment',
  arrangement: 'single',
  replayAt: null,
  leftPose: null,
};

/** What the 3D view is showing. It outlives a visit, and is not stored. */
export const useViewStore = create<ViewState>(() => AT_REST);

onScopeOpened('home', async () => useViewStore.setState(AT_REST));

export const showOverview = () => useViewStore.setState(OVERVIEW);

export const replay = (replayAt: number | null) => useViewStore.setState({ replayAt });

export function showLayer(layer: Layer): void {
  useViewStore.setState({ layer, replayAt: null });
  if (useViewStore.getState().deviceId !== null) showOverview();
}

export function showArrangement(arrangement: Arrangement): void {
  useViewStore.setState({ ...OVERVIEW, arrangement });
}

/** The map shows the same floor. */
export function showFloor(floorLevel: number): void {
  void useMapStore.save({ floorLevel });
  showArrangement('single');
}

export function lookAt(target: Partial<Pick<ViewState, 'roomKey' | 'deviceId' | 'subject'>>): void {
  if (target.subject) void useMapStore.save({ floorLevel: target.subject.level });
  useViewStore.setState({ ...OVERVIEW, ...target, replayAt: null });
}
