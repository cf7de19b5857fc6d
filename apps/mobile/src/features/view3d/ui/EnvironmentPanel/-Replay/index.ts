export { EnvironmentPanelReplay } from './EnvironmentPanel-Replay';
