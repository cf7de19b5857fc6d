export { Segmented } from './Segmented';
export type { SegmentedOption } from './Segmented.typings';
