interface SliderBasics {
  /** The accessible name. */
  label: string;
  /** Where the thumb rests. */
  value: number;
  /** At the left end. */
  min: number;
  /** At the right end. */
  max: number;
  /** 1 unless given. */
  step?: number;
  /** Dims it, and ignores drags. */
  disabled?: boolean;
  /** For end-to-end tests. */
  testID?: string;
}

export interface SliderProps extends SliderBasics {
  /** Words a value for a screen reader. */
  describe(value: number): string;
  /** On each move of a drag, and with null once it is over. */
  onPreview?(value: number | null): void;
  /** On release. */
  onCommit(value: number): void;
}

export interface SliderTrackProps extends SliderBasics {
  /** The value in words. */
  valueText: string;
  /** On each move of a drag, and with null if it ends where it began. */
  onSlide(value: number | null): void;
  /** On release. */
  onRelease(value: number): void;
}
