import { ScrollView, View } from 'react-native';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import { summariseSecurity } from '@/domain/security/securityStatus';
import { FINE, getUrgency } from '@/domain/security/urgency';
import { describeSecurity } from '@/hooks/format/describeSecurity';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useAccessoryIds } from '@/hooks/useHome';
import { useLink } from '@/hooks/useSession';
import { PLAN_COLORS, useLayout, usePalette, useScheme } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { isWatched } from '../../lib/security/guards';
import { SecurityPanelItem } from './-Item';
import { styles } from './SecurityPanel.styles';

const MOST_ITEMS = 30;
const KEYS = ['secure', 'open', 'silent'] as const;

const listUrgent = (accessories: Accessory[]) =>
  accessories
    .filter((accessory) => getUrgency(accessory) !== FINE)
    .sort((a, b) => getUrgency(a) - getUrgency(b))
    .map(({ id }) => id);

/** How the whole home stands, and what needs attention, the most urgent first. */
export function SecurityPanel({ onShow }: { onShow(accessoryId: string): void }) {
  const format = useFormat();
  const { t } = format;
  const colors = PLAN_COLORS[useScheme()];
  const borderColor = usePalette().outline;
  const { hasSidePanel } = useLayout();
  const ids = useAccessoryIds(isWatched);
  const status = useAccessories(ids, summariseSecurity);
  const urgent = useAccessories(ids, listUrgent);
  if (useLink() !== 'live') return <Text tone="muted">{t('common.notConnected')}</Text>;

  const { text, tone } = describeSecurity(status, format);
  return (
    <View style={styles.panel}>
      <View style={styles.summary}>
        <Text testID="view3d-security-status" variant="heading" tone={tone}>
          {text}
        </Text>
        {status.alarm && (
          <View style={styles.entry}>
            <Icon name="shield-home-outline" size={16} tone="muted" />
            <Text testID="view3d-alarm" variant="caption" tone="muted">
              {t('view3d.alarm', { state: t(`state.alarm.${status.alarm}`) })}
            </Text>
          </View>
        )}
      </View>
      {urgent.length > 0 && (
        <ScrollView
          nestedScrollEnabled
          aria-label={t('map.attention')}
          role="group"
          style={!hasSidePanel && styles.short}
          contentContainerStyle={styles.items}
        >
          {urgent.slice(0, MOST_ITEMS).map((id) => (
            <SecurityPanelItem key={id} id={id} onShow={onShow} />
          ))}
          {urgent.length > MOST_ITEMS && (
            <Text variant="caption" tone="muted">
              {t('map.more', { count: urgent.length - MOST_ITEMS })}
            </Text>
          )}
        </ScrollView>
      )}
      <View style={styles.keys}>
        {[...KEYS, 'none' as const].map((key) => (
          <View key={key} style={styles.entry}>
            <View
              style={[
                styles.swatch,
                { borderColor },
                key !== 'none' && { backgroundColor: colors[key] },
              ]}
            />
            <Text variant="axis">{t(`view3d.key.${key}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
