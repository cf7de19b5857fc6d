export type AiFailure =
  | 'timeout'
  /** The model or its filter declined. */
  | 'refusal'
  | 'badKey'
  | 'rateLimit'
  /** No such path or model. */
  | 'notFound'
  /** Any other error status. */
  | 'rejected'
  | 'malformed'
  | 'network';

/** Every rejection of an `AiClient`. It holds none of the provider's words, which may echo the key. */
export class AiError extends Error {
  constructor(
    readonly reason: AiFailure,
    /** The HTTP status, where that is what failed. */
    readonly status?: number,
  ) {
    super(reason);
    this.name = 'AiError';
  }
}
