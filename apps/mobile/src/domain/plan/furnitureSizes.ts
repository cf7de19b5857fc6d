import type { Furniture } from './plan.schema';

/** The size that a new piece has, in metres. */
export const FURNITURE_SIZES: Record<Furniture['kind'], Pick<Furniture, 'width' | 'depth'>> = {
  bed: { width: 1.6, depth: 2 },
  sofa: { width: 2.2, depth: 0.9 },
  table: { width: 1.4, depth: 0.8 },
  counter: { width: 2.8, depth: 0.6 },
  wardrobe: { width: 1.5, depth: 0.6 },
  desk: { width: 1.4, depth: 0.7 },
  bath: { width: 1.7, depth: 0.75 },
  stairs: { width: 0.9, depth: 2.2 },
};
