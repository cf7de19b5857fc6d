import { ScrollView, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';

import { LAYERS, showLayer, useViewStore } from '../../lib/viewStore';
import { EnvironmentPanel } from '../EnvironmentPanel';
import { SecurityPanel } from '../SecurityPanel';
import { styles } from './LayerCard.styles';

const ICONS = { environment: 'thermometer', security: 'shield-outline' } as const;

/** The layer in front, over the tabs that switch it, which so stay under the thumb. */
export function LayerCard({ onShow }: { onShow(accessoryId: string): void }) {
  const { t } = useFormat();
  const layer = useViewStore((state) => state.layer);
  return (
    <Card style={styles.card}>
      <ScrollView bounces={false}>
        {layer === 'environment' ? <EnvironmentPanel /> : <SecurityPanel onShow={onShow} />}
      </ScrollView>
      <View role="tablist" aria-label={t('view3d.layers')} style={styles.tabs}>
        {LAYERS.map((own) => (
          <Chip
            key={own}
            testID={`layer-${own}`}
            role="tab"
            icon={ICONS[own]}
            label={t(`map.tab.${own}`)}
            isSelected={own === layer}
            onPress={() => showLayer(own)}
            style={styles.tab}
          />
        ))}
      </View>
    </Card>
  );
}
