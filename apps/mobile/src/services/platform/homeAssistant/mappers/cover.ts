import type { AccessoryState, CoverKind } from '@/domain/accessory/accessory.typings';

import { asPercent, lookUp } from '../wireValues';
import { supports, trait } from './attributes';
import type { DomainMapper, ServiceStep } from './mapper.typings';

const FEATURE = { open: 1, close: 2, position: 4, stop: 8, stopTilt: 64, tilt: 128 };

const KINDS: Record<string, CoverKind> = {
  awning: 'awning',
  blind: 'blind',
  shade: 'blind',
  shutter: 'blind',
  curtain: 'curtain',
  damper: 'vent',
  window: 'vent',
  door: 'entry',
  garage: 'garage',
  gate: 'gate',
};

/** The first match wins, so that a "Garage shutter" asks before it opens and a "Garage blind" does not. */
const KINDS_BY_NAME: [RegExp, CoverKind][] = [
  [/\b(curtains?|drapes?|tend[ae])\b/, 'curtain'],
  [/\b(blinds?|shades?|windows?|tapparell[ae]|persian[ae]|finestr[ae])\b/, 'blind'],
  [/garage|\b(carport|basculant[ei]|sezional[ei]|saracinesc(a|he)|box auto)\b/, 'garage'],
  [/\b(gates?|driveway|barrier|cancell([oi]|ett[oi])|sbarra)\b/, 'gate'],
  [/\bshutters?\b/, 'blind'],
  [/\b(doors?|port([ae]|on[ei]))\b/, 'entry'],
];

function findKind(deviceClass: unknown, words: string): CoverKind | undefined {
  const named = KINDS_BY_NAME.find(([name]) => name.test(words))?.[1];
  // Roller relays call themselves shutters, whatever they drive.
  if (deviceClass === 'shutter' && (named === 'garage' || named === 'gate')) return named;
  return lookUp(KINDS, deviceClass) ?? named;
}

const STATES: Record<string, AccessoryState> = {
  open: { open: true },
  closed: { open: false },
  opening: { open: true, moving: 'opening' },
  closing: { open: true, moving: 'closing' },
};

export const cover: DomainMapper = {
  describe({ attributes }, { words }) {
    const kind = findKind(attributes.device_class, words);
    return {
      type: 'cover',
      kind: kind ?? 'blind',
      traits: {
        openClose: trait(supports(attributes, FEATURE.open | FEATURE.close)),
        position: trait(supports(attributes, FEATURE.position)),
        tilt: trait(supports(attributes, FEATURE.tilt)),
        stop: trait(supports(attributes, FEATURE.stop | FEATURE.stopTilt)),
        presumed: trait(!kind),
      },
    };
  },

  read: ({ state, attributes }) => ({
    ...lookUp(STATES, state),
    position: asPercent(attributes.current_position),
    tilt: asPercent(attributes.current_tilt_position),
  }),

  command({ stop, open, position, tilt }, { accessory, attributes }) {
    if (stop) {
      return [{ service: supports(attributes, FEATURE.stop) ? 'stop_cover' : 'stop_cover_tilt' }];
    }
    const moveTo = (percent: number) => ({
      service: 'set_cover_position',
      data: { position: Math.round(percent) },
    });
    const steps: ServiceStep[] = [];
    if (position !== undefined) steps.push(moveTo(position));
    else if (open !== undefined && !accessory.traits.openClose) steps.push(moveTo(open ? 100 : 0));
    else if (open !== undefined) steps.push({ service: open ? 'open_cover' : 'close_cover' });
    if (tilt !== undefined) {
      steps.push({ service: 'set_cover_tilt_position', data: { tilt_position: Math.round(tilt) } });
    }
    return steps;
  },
};
