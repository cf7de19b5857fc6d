export interface TimeFieldProps {
  /** Above the picker, and its accessible name. */
  label: string;
  /** Milliseconds after 00:00. */
  value: number;
  /** With whole minutes. */
  onChange(value: number): void;
  /** For Android. iOS and browsers follow the system's own setting. */
  uses24Hours?: boolean;
  /** For end-to-end tests. */
  testID?: string;
}
