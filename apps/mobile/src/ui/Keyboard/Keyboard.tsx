import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACE } from '@/theme';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Keeps the focused field, and the line under it, above the keyboard. */
export function KeyboardScroll(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * SPACE.xl}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Shrinks by the keyboard's height. */
export function KeyboardAvoider(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
