import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', cursor: 'auto' },
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  svg: { position: 'absolute', pointerEvents: 'none' },
});
