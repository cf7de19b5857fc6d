import type { environment as english } from '../en/environment';

export const environment: typeof english = {};
