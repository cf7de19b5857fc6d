import { View } from 'react-native';

import type { RibbonStatus } from '@/domain/schedule/ribbonEvents';
import { usePalette, type Tone } from '@/theme';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { EventSymbol } from '../../lib/layOutMarkers';
import { styles } from './EventBadge.styles';

interface EventBadgeProps {
  /** What sort of event. */
  symbol: EventSymbol;
  /** Told by the icon and the outline, as well as by colour. */
  status: RibbonStatus;
  /** Shown beside the icon when it stands for several events. */
  count?: number;
}

const ICONS: Record<EventSymbol, IconName> = {
  automation: 'play',
  manual: 'gesture-tap',
  calendar: 'calendar-blank-outline',
  sunrise: 'weather-sunset-up',
  sunset: 'weather-sunset-down',
};

const AUTOMATION_ICONS: Partial<Record<RibbonStatus, IconName>> = {
  past: 'check',
  skipped: 'debug-step-over',
};

const TONES: Record<RibbonStatus, Tone> = {
  past: 'muted',
  upcoming: 'accent',
  skipped: 'muted',
  failed: 'danger',
};

export function EventBadge({ symbol, status, count = 1 }: EventBadgeProps) {
  const palette = usePalette();
  const tone = TONES[status];
  const icon = (symbol === 'automation' && AUTOMATION_ICONS[status]) || ICONS[symbol];
  const colors = { backgroundColor: palette.surface, borderColor: palette[tone] };
  return (
    <View style={[styles.badge, colors, status === 'skipped' && styles.dashed]}>
      <Icon name={status === 'failed' ? 'exclamation-thick' : icon} size={16} tone={tone} />
      {count > 1 && (
        <Text variant="tag" tone={tone} allowFontScaling={false}>
          {count > 9 ? '9+' : count}
        </Text>
      )}
    </View>
  );
}
