export { EditorScreen } from './ui/EditorScreen';
