export { useRoutineEditor } from './lib/useRoutineEditor';
export { AccessoryPicker } from './ui/AccessoryPicker';
export { EditorScreen } from './ui/EditorScreen';
export { FormProblem } from './ui/FormProblem';
export { ListState } from './ui/ListState';
export { ReadOnlyNotice } from './ui/ReadOnlyNotice';
export { RoutinesScreen } from './ui/RoutinesScreen';
export { TargetList } from './ui/TargetList';
