export { AutomationEditor } from './ui/AutomationEditor';
export { AutomationsScreen } from './ui/AutomationsScreen';
export { SceneEditor } from './ui/SceneEditor';
export { ScenesScreen } from './ui/ScenesScreen';
