export { SceneEditor } from './SceneEditor';
