export { SaveSceneButton } from './SaveSceneButton';
