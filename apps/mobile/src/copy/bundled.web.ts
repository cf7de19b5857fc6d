import type { Resource } from 'i18next';

import { en } from './en';

/** A browser fetches Italian only when it is wanted. */
export const BUNDLED: Resource = { en: { translation: en } };
