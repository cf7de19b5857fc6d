import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  /** Above the input, and its accessible name. */
  label: string;
  /** Below the input, while there is no error. */
  hint?: string;
  /** Below the input. It names the cause. */
  error?: string | null;
  /** For a search field, whose placeholder says the same. */
  isLabelHidden?: boolean;
  /** Of the whole field. */
  style?: StyleProp<ViewStyle>;
}
