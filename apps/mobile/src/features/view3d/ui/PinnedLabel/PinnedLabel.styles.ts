import { StyleSheet } from 'react-native';

/** How far the target reaches past what shows, which gives the slimmest label 44 points. */
const REACH = 11;

export const styles = StyleSheet.create({
  // What shows starts at the holder's origin.
  holder: { position: 'absolute', left: -REACH, top: -REACH, opacity: 0 },
  target: { padding: REACH },
});
