export { LockButton } from './LockButton';
