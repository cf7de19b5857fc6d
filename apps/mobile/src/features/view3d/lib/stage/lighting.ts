import { clamp } from '@/domain/geometry/vector';
import { GLOW_DAYLIGHT, type SunPosition } from '@/domain/sun';
import { getSkyColors, type Scheme } from '@/theme';

import type { Vec3 } from '../mesh/mesh.typings';
import { toRgb, type Rgb } from './lookTable';

export interface Lighting {
  /** Unit vector towards the sun. */
  sun: Vec3;
  /** What direct sun adds. Black at night. */
  sunlight: Rgb;
  /** What reaches everywhere. */
  ambient: Rgb;
  /** How much lamplight shows, from 0 to 1. */
  lamplight: number;
  /** The backdrop, at the top of the screen. */
  skyTop: Rgb;
  /** The backdrop, at the bottom. */
  skyBottom: Rgb;
}

export interface Outdoors {
  /** Null without a location. */
  sun: SunPosition | null;
  /** From 0 to 1. */
  daylight: number;
  /** The plan's north. */
  northDeg: number;
  /** The user's own, before night makes it dark. */
  scheme: Scheme;
}

/** For a home whose place on earth is not known: a lamp over the model, whatever the hour. */
const STUDIO_SUN: SunPosition = { altitude: 50, azimuth: 215 };
const LOW_SUN: Rgb = [0.2, 0.12, 0.02];
const HIGH_SUN: Rgb = [0.17, 0.16, 0.12];
/** Under a low sun most of the house is in shade, so the shade is lighter and warmer. */
const LOW_AMBIENT: Rgb = [0.96, 0.92, 0.89];
const HIGH_AMBIENT: Rgb = [0.87, 0.86, 0.87];
const NIGHT_AMBIENT: Rgb = [0.92, 0.95, 1.06];

const mix = (from: Rgb, to: Rgb, share: number, gain = 1): Rgb => {
  const at = (channel: 0 | 1 | 2) => (from[channel] + (to[channel] - from[channel]) * share) * gain;
  return [at(0), at(1), at(2)];
};

export function getLighting({ sun, daylight, northDeg, scheme }: Outdoors): Lighting {
  const { altitude, azimuth } = sun ?? STUDIO_SUN;
  const bearing = ((northDeg + azimuth) * Math.PI) / 180;
  const rise = (altitude * Math.PI) / 180;
  const [skyTop, skyBottom] = getSkyColors(scheme, daylight, GLOW_DAYLIGHT).map(toRgb);
  const isNight = daylight < GLOW_DAYLIGHT;
  const climb = clamp(altitude / 22, 0, 1);
  const strength = clamp(altitude / 4, 0, 1) * (scheme === 'dark' ? 2.4 : 1);
  return {
    sun: [Math.sin(bearing) * Math.cos(rise), Math.sin(rise), -Math.cos(bearing) * Math.cos(rise)],
    sunlight: mix(LOW_SUN, HIGH_SUN, climb, strength),
    // The dark scheme's colours are dim already.
    ambient: isNight || scheme === 'dark' ? NIGHT_AMBIENT : mix(LOW_AMBIENT, HIGH_AMBIENT, climb),
    lamplight: isNight ? 1 : 0.16 - 0.135 * daylight,
    skyTop: skyTop!,
    skyBottom: skyBottom!,
  };
}
