export { View3dScreen } from './View3dScreen';
