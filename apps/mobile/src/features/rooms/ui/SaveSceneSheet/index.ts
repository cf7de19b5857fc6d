export { SaveSceneSheet } from './SaveSceneSheet';
