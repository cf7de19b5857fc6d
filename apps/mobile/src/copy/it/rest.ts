import type { rest as english } from '../en/rest';

export const rest: typeof english = {};
