export { GuardLabel } from './GuardLabel';
