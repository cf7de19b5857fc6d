import type { planFile as english } from '../en/planFile';

export const planFile: typeof english = {};
