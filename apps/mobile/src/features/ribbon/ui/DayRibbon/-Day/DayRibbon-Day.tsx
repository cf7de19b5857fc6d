import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Coordinates } from '@/domain/home/home.typings';
import { getDaylight } from '@/domain/sun';
import { getTimeOfDay, HOUR, MINUTE } from '@/domain/time';
import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { usePalette } from '@/theme';
import { getDaylightColor } from '@/theme/daylightColor';

import { toPoints } from '../../../lib/ribbonScale';
import { DayRibbonLabel } from '../-Label';
import { TRACK_HEIGHT } from '../DayRibbon.const';
import { styles } from '../DayRibbon.styles';
import { useIsDue } from '../useView';

interface DayRibbonDayProps {
  /** Its midnight. */
  from: number;
  /** The next, 23 to 25 hours later. */
  to: number;
  /** Points from the start of the ribbon. */
  x: number;
  /** Written at its midnight. */
  name: string;
}

const DAY_WIDTH = 72;
const DIGIT_WIDTH = 8;

const listTimes = (from: number, to: number, step: number) =>
  Array.from({ length: Math.ceil((to - from) / step) }, (_, index) => from + index * step);

/** Only where the light changes, so a polar day or night is one even colour. */
function listStops(from: number, to: number, location: Coordinates) {
  return [...listTimes(from, to, 20 * MINUTE), to]
    .map((at) => ({ offset: (at - from) / (to - from), light: getDaylight(at, location) }))
    .filter(
      ({ light }, index, all) => light !== all[index - 1]?.light || light !== all[index + 1]?.light,
    );
}

/** A drawing for each day: one for the whole ribbon would be wider than a phone's GPU takes. */
export const DayRibbonDay = memo(function DayRibbonDay({ from, to, x, name }: DayRibbonDayProps) {
  const { time } = useFormat();
  const { location, timeZone } = useHome();
  const palette = usePalette();
  const gradientId = `daylight${useId().replace(/\W/g, '')}`;
  const width = toPoints(to - from);
  if (!useIsDue(x, x + width)) return null;
  const hours = listTimes(from, to, HOUR).filter(
    (at) => getTimeOfDay(at, timeZone) % (2 * HOUR) === 0 && at > from,
  );

  return (
    <>
      <View aria-hidden testID="ribbon-day" style={[styles.track, { left: x }]}>
        <Svg width={width} height={TRACK_HEIGHT}>
          {location && (
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                {listStops(from, to, location).map(({ offset, light }) => (
                  <Stop key={offset} offset={offset} stopColor={getDaylightColor(light)} />
                ))}
              </LinearGradient>
            </Defs>
          )}
          <Rect
            width={width}
            height={TRACK_HEIGHT}
            fill={location ? `url(#${gradientId})` : palette.border}
          />
        </Svg>
      </View>
      <DayRibbonLabel
        variant="tag"
        tone="text"
        left={Math.max(0, x - DAY_WIDTH / 2)}
        width={DAY_WIDTH}
        style={styles.hour}
      >
        {name}
      </DayRibbonLabel>
      {hours.map((at) => {
        const text = time(at);
        const textWidth = text.length * DIGIT_WIDTH;
        return (
          <DayRibbonLabel
            key={at}
            left={x + toPoints(at - from) - textWidth / 2}
            width={textWidth}
            style={styles.hour}
          >
            {text}
          </DayRibbonLabel>
        );
      })}
    </>
  );
});
