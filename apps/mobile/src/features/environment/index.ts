export { EnvironmentScreen } from './ui/EnvironmentScreen';
