import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  name: { position: 'absolute', textAlign: 'center', pointerEvents: 'none', userSelect: 'none' },
});
