export { ConnectionSection } from './ui/ConnectionSection';
export { PermissionGate } from './ui/PermissionGate';
export { SizeGate } from './ui/SizeGate';
export { Welcome } from './ui/Welcome';
