import type { controls as english } from '../en/controls';

export const controls: typeof english = {};
