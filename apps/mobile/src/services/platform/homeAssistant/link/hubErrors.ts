import { ERR_CONNECTION_LOST } from 'home-assistant-js-websocket';

import { PlatformError, type PlatformFailure } from '@/domain/platform/platformError';

import { asRecord, asText } from '../wireValues';

/** By translation key, then by error code. */
const FAILURES = new Map<unknown, PlatformFailure>([
  ['add_default_code', 'wrongCode'],
  ['code_arm_required', 'wrongCode'],
  ['invalid_code', 'wrongCode'],
  ['service_not_supported', 'unsupported'],
  ['not_found', 'unsupported'],
  ['not_supported', 'unsupported'],
  ['unknown_command', 'unsupported'],
  ['unauthorized', 'notAllowed'],
  ['timeout', 'timeout'],
]);

/** Integrations word a wrong code their own way, and lack of rights can come as a plain error. */
const FAILURE_WORDS: [RegExp, PlatformFailure][] = [
  [/\b(invalid|wrong|incorrect) (\w+ )?(code|pin)\b/i, 'wrongCode'],
  [/^unauthorized$/i, 'notAllowed'],
];

/** The library rejects with bare numbers and plain objects. */
export function toPlatformError(rejection: unknown): PlatformError {
  if (rejection instanceof PlatformError) return rejection;
  const { code, message, error, translation_key: key } = asRecord(rejection);
  if (rejection === ERR_CONNECTION_LOST || asRecord(error).code === ERR_CONNECTION_LOST) {
    return new PlatformError('unreachable');
  }
  const detail = asText(message);
  const worded = FAILURE_WORDS.find(([words]) => words.test(detail ?? ''))?.[1];
  return new PlatformError(FAILURES.get(key) ?? FAILURES.get(code) ?? worded ?? 'refused', detail);
}
