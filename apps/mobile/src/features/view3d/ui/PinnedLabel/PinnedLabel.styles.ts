import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  holder: { position: 'absolute', left: 0, top: 0, opacity: 0 },
});
