import type { Accessory } from '@/domain/accessory/accessory.typings';
import { mixColors, PLAN_COLORS, type PlanColors, type Scheme } from '@/theme';
import { HOUSE_COLORS, type HouseColors } from '@/theme/houseColors';

import type { RoomReadings } from '../environment/readings';
import type { Signals } from '../security/guardStatus';
import type { Layer } from '../viewStore';

/** All that the look of the house follows from. */
export interface Scenery {
  /** The one in front. */
  layer: Layer;
  /** Dark at night, in either theme. */
  scheme: Scheme;
  /** Now, or at the replayed moment. */
  readings: RoomReadings;
  /** A replay's history is still on its way, so a missing reading is no gap yet. */
  isAwaited: boolean;
  /** Alerts and motion. */
  signals: Signals;
  /** Gives nothing in a replay, when only the readings are known. */
  getAccessory(id: string): Accessory | undefined;
}

const FADE = 0.72;

function fade(colors: HouseColors, { wall }: PlanColors): HouseColors {
  const faded = Object.entries(colors).map(([name, own]) => [
    name,
    mixColors(own, colors.faded, FADE),
  ]);
  return { ...Object.fromEntries(faded), motion: colors.motion, outerCap: wall };
}

const known = new Map<Scheme, HouseColors>();

/** On the Security layer the house recedes, and only the top of its outer walls stands out. */
export function getHouseColors({ layer, scheme }: Pick<Scenery, 'layer' | 'scheme'>): HouseColors {
  if (layer === 'environment') return HOUSE_COLORS[scheme];
  if (!known.has(scheme)) known.set(scheme, fade(HOUSE_COLORS[scheme], PLAN_COLORS[scheme]));
  return known.get(scheme)!;
}
