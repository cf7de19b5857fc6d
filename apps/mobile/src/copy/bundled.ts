import type { Resource } from 'i18next';

import { en } from './en';
import { it } from './it';

export const BUNDLED: Resource = { en: { translation: en }, it: { translation: it } };
