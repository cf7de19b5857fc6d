import type { placement as english } from '../en/placement';

export const placement: typeof english = {};
