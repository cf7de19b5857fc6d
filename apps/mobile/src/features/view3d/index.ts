export { View3dScreen } from './ui/View3dScreen';
