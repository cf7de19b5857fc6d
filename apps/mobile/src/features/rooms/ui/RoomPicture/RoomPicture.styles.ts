import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme';

import { PICTURE_SIZE } from './RoomPicture.const';

export const styles = StyleSheet.create({
  icon: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
