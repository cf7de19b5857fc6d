import type { scenes as english } from '../en/scenes';

export const scenes: typeof english = {};
