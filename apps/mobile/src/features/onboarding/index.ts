export { ConnectionSection } from './ui/ConnectionSection';
export { PermissionGate } from './ui/PermissionGate';
export { Welcome } from './ui/Welcome';
