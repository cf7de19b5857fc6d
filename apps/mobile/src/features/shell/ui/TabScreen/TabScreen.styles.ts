import { Platform, StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  shown: { flex: 1 },
  // On the web a screen behind another would stay within the keyboard's reach.
  behind: { flex: 1, display: Platform.OS === 'web' ? 'none' : 'flex' },
});
