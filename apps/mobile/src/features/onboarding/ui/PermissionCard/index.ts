export { PermissionCard } from './PermissionCard';
