export interface StepperProps {
  /** What is being set, for the buttons' accessible names. */
  label: string;
  /** Between the buttons. */
  value: number;
  /** Included. */
  min: number;
  /** Included. */
  max: number;
  /** A press goes to a multiple of this. */
  step: number;
  /** Words the value. */
  describe(value: number): string;
  /** On each press. */
  onChange(value: number): void;
  /** Of both buttons. */
  disabled?: boolean;
  /** For end-to-end tests. */
  testID?: string;
}
