import { BackHandler } from 'react-native';

/** Only the latest listener hears a press. */
export function listenForBack(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
