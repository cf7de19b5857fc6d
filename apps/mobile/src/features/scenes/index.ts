export { SceneEditor } from './ui/SceneEditor';
export { ScenesScreen } from './ui/ScenesScreen';
