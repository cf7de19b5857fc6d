import { memo } from 'react';
import { View } from 'react-native';

import type { TimeSpan } from '@/domain/history/history.typings';
import { usePalette } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import type { Marker } from '../../../lib/layOutMarkers';
import { EventBadge } from '../../EventBadge';
import { HOLD_MS, MAX_FONT_SCALE } from '../DayRibbon.const';
import { styles } from '../DayRibbon.styles';

interface DayRibbonMarkerProps extends Marker {
  /** Given the time that its events cover. */
  onOpen(span: TimeSpan): void;
}

export const DayRibbonMarker = memo(function DayRibbonMarker(props: DayRibbonMarkerProps) {
  const { from, to, x, count, symbol, status, title, titleLead, titleWidth, label, onOpen } = props;
  const palette = usePalette();
  return (
    <>
      <Text
        aria-hidden
        variant="axis"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.title,
          status === 'skipped' && styles.struck,
          { left: x - titleLead, width: titleWidth },
        ]}
      >
        {title}
      </Text>
      <Tappable
        testID="ribbon-event"
        label={label}
        onPress={() => onOpen({ from, to: to + 1 })}
        // A hold previews the hour, and must not also open the marker under it.
        delayLongPress={HOLD_MS}
        onLongPress={() => undefined}
        style={[styles.marker, { left: x }]}
      >
        <EventBadge symbol={symbol} status={status} />
        {count > 1 && (
          <View
            style={[
              styles.count,
              { backgroundColor: palette.surface, borderColor: palette.outline },
            ]}
          >
            <Text variant="axis" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {count}
            </Text>
          </View>
        )}
      </Tappable>
    </>
  );
});
