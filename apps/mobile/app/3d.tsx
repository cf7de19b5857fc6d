export { View3dRoute as default } from '@/features/view3d';
