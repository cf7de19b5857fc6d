import { memo } from 'react';

import type { TimeSpan } from '@/domain/history/history.typings';
import { Tappable } from '@/ui/Tappable';

import type { Marker } from '../../../lib/layOutMarkers';
import { MARKER_WIDTH } from '../../../lib/ribbonScale';
import { EventBadge } from '../../EventBadge';
import { DayRibbonLabel } from '../-Label';
import { HOLD_MS } from '../DayRibbon.const';
import { styles } from '../DayRibbon.styles';
import { useIsDue, useView } from '../useView';

interface DayRibbonMarkerProps extends Marker {
  /** Given the time that its events cover. */
  onOpen(span: TimeSpan): void;
}

export const DayRibbonMarker = memo(function DayRibbonMarker(props: DayRibbonMarkerProps) {
  const { from, to, x, count, symbol, status, title, titleLead, titleWidth, label, onOpen } = props;
  // Every marker can be reached by keyboard and screen reader, but only those near the window are drawn.
  const isNear = useView(({ offset, width }) => x > offset - width && x < offset + 2 * width);
  if (!useIsDue(x - MARKER_WIDTH, x + MARKER_WIDTH)) return null;
  return (
    <>
      {isNear && (
        <DayRibbonLabel
          left={x - titleLead}
          width={titleWidth}
          style={[styles.title, status === 'skipped' && styles.struck]}
        >
          {title}
        </DayRibbonLabel>
      )}
      <Tappable
        testID="ribbon-event"
        label={label}
        onPress={() => onOpen({ from, to: to + 1 })}
        // A hold previews the hour, and must not also open the marker under it.
        delayLongPress={HOLD_MS}
        onLongPress={() => undefined}
        style={[styles.marker, { left: x }]}
      >
        {isNear && <EventBadge symbol={symbol} status={status} count={count} />}
      </Tappable>
    </>
  );
});
