export type PlatformFailure =
  /** Nothing answers at the address, or the link is down. */
  | 'unreachable'
  /** Something answers at the address, but it is not the platform. */
  | 'notAHub'
  /** An https page may not call an http hub. */
  | 'mixedContent'
  | 'timeout'
  /** The device does not answer the platform. */
  | 'noResponse'
  /** This user lacks the right. */
  | 'notAllowed'
  /** The hub's CORS setting shuts this browser out of an editing call. */
  | 'blockedOrigin'
  /** The hub does not load the file that saved scenes or automations go to. */
  | 'notLoaded'
  | 'wrongCode'
  | 'unsupported'
  | 'refused';

/** Every rejection of a `HomePlatform` call. Screens word it from `reason`. */
export class PlatformError extends Error {
  constructor(
    readonly reason: PlatformFailure,
    /** The platform's own words, when it gave any. */
    readonly detail?: string,
  ) {
    super(detail ? `${reason}: ${detail}` : reason);
    this.name = 'PlatformError';
  }
}

export function getFailure(error: unknown): PlatformFailure {
  return error instanceof PlatformError ? error.reason : 'refused';
}
