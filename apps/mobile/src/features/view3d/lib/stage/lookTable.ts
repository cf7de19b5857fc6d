import { colord } from 'colord';

import { clamp } from '@/domain/geometry/vector';

/** How the parts of one slot are drawn. Each number is from 0 to 1. */
export interface Look {
  /** Any CSS colour. */
  color: string;
  /** Of glass, halos and marks. 1 unless given. */
  opacity?: number;
  /** How far a leaf has swung, or a cover is drawn back. */
  travel?: number;
  /** How much it shines by itself, whatever the light. */
  glow?: number;
  /** Stripes, which say that nothing is known. */
  hatch?: number;
  /** It stays up when its wall drops. */
  stands?: number;
}

/** In texels. A slot takes two, side by side. */
export const TABLE_WIDTH = 256;
const SLOT_SIZE = 8;
const EASE_S = 0.09;

export type Rgb = readonly [number, number, number];

export function toRgb(color: string): Rgb {
  const { r, g, b } = colord(color).toRgb();
  return [r / 255, g / 255, b / 255];
}

/** Every changing look in the house, as the bytes of a small texture. Changes ease in. */
export class LookTable {
  readonly texels: Uint8Array;
  readonly rows: number;
  /** Rises whenever `texels` changes. */
  version = 0;

  private readonly goals: Uint8Array;
  private readonly known = new Set<number>();
  private readonly moving = new Set<number>();

  constructor(slotCount: number) {
    this.rows = Math.ceil((slotCount * 2) / TABLE_WIDTH);
    this.texels = new Uint8Array(this.rows * TABLE_WIDTH * 4);
    this.goals = new Uint8Array(this.texels.length);
  }

  /** Says whether it differs from before. A slot's first look does not ease in. */
  set(slot: number, { color, opacity = 1, travel = 0, glow = 0, hatch = 0, stands = 0 }: Look) {
    const start = slot * SLOT_SIZE;
    const bytes = [...toRgb(color), opacity, travel, glow, hatch, stands].map((share) =>
      Math.round(clamp(share, 0, 1) * 255),
    );
    if (bytes.every((byte, index) => byte === this.goals[start + index])) return false;
    this.goals.set(bytes, start);
    if (!this.known.has(slot)) this.texels.set(bytes, start);
    this.known.add(slot);
    this.moving.add(slot);
    return true;
  }

  /** Says whether any look is still on its way. An endless step arrives at once. */
  step(seconds: number): boolean {
    if (this.moving.size === 0) return false;
    const share = 1 - Math.exp(-seconds / EASE_S);
    for (const slot of this.moving) {
      let hasArrived = true;
      for (let at = slot * SLOT_SIZE; at < (slot + 1) * SLOT_SIZE; at++) {
        const gap = this.goals[at]! - this.texels[at]!;
        this.texels[at]! += Math.sign(gap) * Math.ceil(Math.abs(gap) * share);
        hasArrived &&= this.texels[at] === this.goals[at];
      }
      if (hasArrived) this.moving.delete(slot);
    }
    this.version += 1;
    return this.moving.size > 0;
  }
}
