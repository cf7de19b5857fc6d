import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { TimeSpan } from '@/domain/history/history.typings';
import { describeMoment } from '@/hooks/format/describeRule';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { toPoints } from '../../../lib/ribbonScale';
import { useHourPreview } from '../../../lib/useHourPreview';
import { MAX_FONT_SCALE } from '../DayRibbon.const';
import { styles } from '../DayRibbon.styles';
import { useBrowserScroll } from '../useBrowserScroll';
import { useRibbonScroll } from '../useRibbonScroll';
import { useScrub } from '../useScrub';
import { ViewStoreContext } from '../viewStore';

interface DayRibbonWindowProps {
  /** What the ribbon covers. */
  span: TimeSpan;
  /** Epoch milliseconds. */
  now: number;
  /** The track and its markers, which a moving finger does not draw again. */
  children: ReactNode;
  /** Beside the track, until the way back to the present takes its place. */
  side: ReactNode;
}

/** Scrolls through the days, and previews the hour under a held finger. */
export function DayRibbonWindow({ span, now, children, side }: DayRibbonWindowProps) {
  const format = useFormat();
  const palette = usePalette();
  const scroll = useRibbonScroll(toPoints(now - span.from));
  const { scroller, handlers, isAway, scrollHome } = scroll;
  const { gesture, at } = useScrub(span, scroll);
  useBrowserScroll(scroller, at !== null);
  useHourPreview(at, span, now);

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-x">
        <View collapsable={false} style={styles.window}>
          <ScrollView
            {...handlers}
            ref={scroller}
            horizontal
            scrollEnabled={at === null}
            scrollEventThrottle={16}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.content, { width: toPoints(span.to - span.from) }]}
          >
            <ViewStoreContext value={scroll.view}>{children}</ViewStoreContext>
            {at !== null && (
              <View
                style={[
                  styles.line,
                  { left: toPoints(at - span.from), backgroundColor: palette.text },
                ]}
              />
            )}
          </ScrollView>
          {at !== null && (
            <View style={styles.previewLine}>
              <View
                testID="ribbon-preview"
                role="status"
                style={[styles.preview, { backgroundColor: palette.text }]}
              >
                <Text
                  variant="tag"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  style={{ color: palette.page }}
                >
                  {format.t('ribbon.preview', { moment: describeMoment(at, now, format) })}
                </Text>
              </View>
            </View>
          )}
        </View>
      </GestureDetector>
      {isAway ? (
        <Tappable
          testID="ribbon-now"
          label={format.t('ribbon.backToNow')}
          onPress={scrollHome}
          style={styles.side}
        >
          <Icon name="clock-outline" size={20} tone="accent" />
          <Text variant="axis" tone="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {format.t('ribbon.now')}
          </Text>
        </Tappable>
      ) : (
        side
      )}
    </>
  );
}
