export { SceneChoice } from './SceneChoice';
