export interface MarkerPlace {
  /** Of its centre, in the layer's points. */
  x: number;
  /** Of its centre, in the layer's points. */
  y: number;
  /** True if the touch now ending was a pan or a pinch. */
  isMoving(): boolean;
}
