import type { view3d as english } from '../en/view3d';

export const view3d: typeof english = {};
