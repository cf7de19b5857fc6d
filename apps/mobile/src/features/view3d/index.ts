export { View3dRoute } from './ui/View3dRoute';
