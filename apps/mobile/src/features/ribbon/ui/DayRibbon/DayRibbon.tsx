import { memo, useState } from 'react';
import { View } from 'react-native';

import type { TimeSpan } from '@/domain/history/history.typings';
import { isWithin, SECOND } from '@/domain/time';
import { describeDay } from '@/hooks/format/describeRule';
import { usePalette } from '@/theme';
import { Later } from '@/ui/Later';

import { toPoints } from '../../lib/ribbonScale';
import { useRibbon } from '../../lib/useRibbon';
import { MomentSheet } from '../MomentSheet';
import { DayRibbonConditions } from './-Conditions';
import { DayRibbonDay } from './-Day';
import { DayRibbonMarker } from './-Marker';
import { DayRibbonWindow } from './-Window';
import { styles } from './DayRibbon.styles';

function Moments() {
  const palette = usePalette();
  const { now, span, days, events, markers, wording, onCondition } = useRibbon();
  const { format } = wording;
  const [opened, setOpened] = useState<TimeSpan | null>(null);

  return (
    <View testID="ribbon" role="group" aria-label={format.t('ribbon.title')} style={styles.ribbon}>
      <DayRibbonWindow
        span={span}
        now={now}
        side={<DayRibbonConditions automations={onCondition} />}
      >
        {days.map(({ from, to }) => (
          <DayRibbonDay
            key={from}
            from={from}
            to={to}
            x={toPoints(from - span.from)}
            name={describeDay(from, now, format)}
          />
        ))}
        <View
          style={[
            styles.line,
            { left: toPoints(now - span.from), backgroundColor: palette.accent },
          ]}
        />
        {markers.map((marker) => (
          <DayRibbonMarker {...marker} key={marker.from} onOpen={setOpened} />
        ))}
      </DayRibbonWindow>
      {opened && (
        <MomentSheet
          // A run that happens meanwhile is logged a moment after the time that was planned.
          events={events.filter(({ at }) =>
            isWithin(at, { from: opened.from, to: opened.to + SECOND }),
          )}
          wording={wording}
          onClose={() => setOpened(null)}
        />
      )}
    </View>
  );
}

/** Yesterday to three days from now: what ran, what will, the sun, the calendar and each command. */
export const DayRibbon = memo(function DayRibbon() {
  return (
    <Later fallback={<View style={styles.ribbon} />}>
      <Moments />
    </Later>
  );
});
