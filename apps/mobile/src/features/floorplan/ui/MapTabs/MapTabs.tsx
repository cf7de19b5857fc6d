import { memo } from 'react';
import { View } from 'react-native';

import { useAssistantStatus } from '@/features/assistant';
import type { StatusLine } from '@/hooks/format/describeSecurity';
import { useFormat } from '@/hooks/useFormat';
import { MAP_TABS, useMapFocusStore, type MapTab } from '@/store/mapStore';
import { usePalette } from '@/theme';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { showTab } from '../../lib/mapActions';
import { useControlsStatus, useEnvironmentStatus, useSecurityLine } from '../../lib/useTabStatus';
import { styles } from './MapTabs.styles';

const STATUS_HOOKS: Record<MapTab, () => StatusLine> = {
  controls: useControlsStatus,
  environment: useEnvironmentStatus,
  security: useSecurityLine,
  ai: useAssistantStatus,
};

interface TabProps {
  tab: MapTab;
  isRoomy: boolean;
  useStatus(): StatusLine;
}

function Tab({ tab, isRoomy, useStatus }: TabProps) {
  const { t } = useFormat();
  const palette = usePalette();
  const isCurrent = useMapFocusStore((state) => state.tab === tab);
  const { text, tone } = useStatus();
  const resting = isRoomy
    ? { backgroundColor: palette.surface, borderColor: palette.border }
    : { borderColor: 'transparent' };
  const current = { backgroundColor: palette.accentTint, borderColor: palette.accent };
  const line = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Tappable
      role="tab"
      aria-selected={isCurrent}
      testID={`tab-${tab}`}
      label={`${t(`map.tab.${tab}`)}, ${text}`}
      onPress={() => showTab(tab)}
      style={[styles.tab, isRoomy && styles.roomy, isCurrent ? current : resting]}
    >
      <Text {...line} variant="label" style={styles.name}>
        {t(`map.tab.${tab}`)}
      </Text>
      {/* Status colours do not read on the accent tint. */}
      <Text {...line} variant={isRoomy ? 'caption' : 'small'} tone={isCurrent ? 'text' : tone}>
        {text}
      </Text>
    </Tappable>
  );
}

/** The four views of the map, each over its status line. */
export const MapTabs = memo(function MapTabs({ isRoomy = false }: { isRoomy?: boolean }) {
  const { t } = useFormat();
  return (
    <View role="tablist" aria-label={t('map.views')} style={[styles.tabs, isRoomy && styles.apart]}>
      {MAP_TABS.map((tab) => (
        <Tab key={tab} tab={tab} isRoomy={isRoomy} useStatus={STATUS_HOOKS[tab]} />
      ))}
    </View>
  );
});
