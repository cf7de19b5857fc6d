export { SceneEditorForm } from './SceneEditor-Form';
