export { ChatScreen } from './ui/ChatScreen';
