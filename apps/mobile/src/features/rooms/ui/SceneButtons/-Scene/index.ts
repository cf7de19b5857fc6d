export { SceneButtonsScene } from './SceneButtons-Scene';
