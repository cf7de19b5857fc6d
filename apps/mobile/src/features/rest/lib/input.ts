import { Keyboard } from 'react-native';

/** Touches reach the idle watcher through its own view, so only the keyboard is left to watch. */
export function watchInput(listener: () => void): () => void {
  const subscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => subscription.remove();
}

export function isTyping(): boolean {
  return Keyboard.isVisible();
}
