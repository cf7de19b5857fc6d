import type { ModalProps } from 'react-native';

/** For a modal that draws its own scrim, from edge to edge and in any orientation. */
export const SEE_THROUGH_MODAL: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape'],
};
