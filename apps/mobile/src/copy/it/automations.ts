import type { automations as english } from '../en/automations';

export const automations: typeof english = {};
