import { mixColors } from './lampColor';

const NIGHT = '#454B70';
const TWILIGHT = '#D98E73';
const DAY = '#EBD9A6';

/** Of the ribbon's track, for a daylight factor. It is the same in light and dark. */
export function getDaylightColor(daylight: number): string {
  return daylight < 0.5
    ? mixColors(NIGHT, TWILIGHT, daylight * 2)
    : mixColors(TWILIGHT, DAY, daylight * 2 - 1);
}
