export { EditorGridBar } from './EditorGrid-Bar';
