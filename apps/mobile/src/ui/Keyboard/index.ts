export { KeyboardAvoider, KeyboardRoot, KeyboardScroll } from './Keyboard';
