import type { Stage } from '../stage/stage';

/** A phone has no keys to steer with. */
export function useCameraKeys(_stage: Stage): void {}
