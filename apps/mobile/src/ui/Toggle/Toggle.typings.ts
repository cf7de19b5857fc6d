export interface ToggleProps {
  /** The accessible name. */
  label: string;
  /** Whether it is on. */
  value: boolean;
  /** Given the opposite of `value`. */
  onChange(value: boolean): void;
  /** Dims it, and ignores presses. */
  disabled?: boolean;
  /** For end-to-end tests. */
  testID?: string;
}
