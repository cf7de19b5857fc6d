export { ChatScreen } from './ui/ChatScreen';
export { EnvironmentScreen } from './ui/EnvironmentScreen';
export { InsightsScreen } from './ui/InsightsScreen';
