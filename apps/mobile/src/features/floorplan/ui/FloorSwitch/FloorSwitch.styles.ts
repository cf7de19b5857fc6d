import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  row: { flexWrap: 'nowrap' },
  column: { flexDirection: 'column', flexWrap: 'nowrap', maxWidth: 128 },
});
