export const ribbon = {};
