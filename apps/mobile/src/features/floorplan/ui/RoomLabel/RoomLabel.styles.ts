import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  label: { position: 'absolute' },
  line: { textAlign: 'center' },
});
