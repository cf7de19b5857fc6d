import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  // The native canvas brings a responder of its own, which would take every touch.
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  labels: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
