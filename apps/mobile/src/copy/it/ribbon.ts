import type { ribbon as english } from '../en/ribbon';

export const ribbon: typeof english = {};
