import type { Display } from '@/domain/services/rest.typings';

import { keepAwake } from './keepAwake';

export const display: Display = { hasBacklight: false, keepAwake, dim: () => () => undefined };
