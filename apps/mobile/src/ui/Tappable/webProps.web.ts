import type { KeyboardEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { getWebProps as getNativeProps } from './webProps';

/** As on a phone. */
const LONG_PRESS_MS = 500;

/** Lifting a finger would otherwise click whatever the long press has just opened under it. */
function swallowRelease() {
  const done = new AbortController();
  const options = { signal: done.signal, capture: true, passive: false };
  for (const type of ['touchend', 'contextmenu']) {
    document.addEventListener(type, (event) => event.cancelable && event.preventDefault(), options);
  }
  document.addEventListener('pointerdown', () => done.abort(), options);
}

export const getWebProps: typeof getNativeProps = ({
  role,
  disabled,
  onPress,
  onLongPress,
  delayLongPress,
}) => ({
  // A phone shows a press at once, while react-native-web would wait 50 ms.
  delayPressIn: 0,
  delayLongPress: delayLongPress ?? LONG_PRESS_MS,
  onLongPress:
    onLongPress &&
    ((event: GestureResponderEvent) => {
      swallowRelease();
      onLongPress(event);
    }),
  // react-native-web answers the space bar only on a button, and switches and tabs need it too.
  onKeyDown(event: KeyboardEvent) {
    if (!role || role === 'button' || disabled) return;
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
