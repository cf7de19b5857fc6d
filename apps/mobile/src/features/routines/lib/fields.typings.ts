/** What every part of the automation form takes. */
export interface FieldsProps<Value> {
  /** Its part of the draft. */
  value: Value;
  /** Whether to show a field of it as missing or wrong. */
  isWrong(field: string): boolean;
  /** Given the whole new part. */
  onChange(value: Value): void;
}
