import { Platform, type KeyboardTypeOptions } from 'react-native';

/** For a number that may be negative. The number pads of iOS and of browsers have no minus sign. */
export const SIGNED_KEYPAD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});
