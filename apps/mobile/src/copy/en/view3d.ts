export const view3d = {};
