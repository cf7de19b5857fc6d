export { SceneButtons } from './SceneButtons';
