export { ScreenGate } from './ScreenGate';
