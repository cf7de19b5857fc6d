/** A phone composites each view by itself, and needs no hints. */
export function getZoomHint(_isZooming: boolean): object {
  'worklet';
  return {};
}
