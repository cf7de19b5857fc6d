export { View3dRoute } from './View3dRoute';
