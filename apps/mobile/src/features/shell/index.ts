export { AlertBanner } from './ui/AlertBanner';
export { AppFrame } from './ui/AppFrame';
export { CrashScreen } from './ui/CrashScreen';
export { NavBar } from './ui/NavBar';
export { UnknownRouteScreen } from './ui/UnknownRouteScreen';
export { PromptHost } from './ui/PromptHost';
export { ScreenGate } from './ui/ScreenGate';
export { TabScreen } from './ui/TabScreen';
