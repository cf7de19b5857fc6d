export { PullUpPanel } from './PullUpPanel';
export { PANEL_GRIP_HEIGHT } from './PullUpPanel.const';
