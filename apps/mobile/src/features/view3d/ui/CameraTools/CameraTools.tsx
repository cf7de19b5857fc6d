import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';

import { TOP_VIEW } from '../../lib/camera/chooseView';
import type { Arrangement } from '../../lib/stage/shelves';
import type { Stage } from '../../lib/stage/stage';
import { showArrangement, showOverview } from '../../lib/viewStore';
import { styles } from './CameraTools.styles';

const ICONS = { stacked: 'home-outline', apart: 'layers-outline' } as const;

/** The ways to show every floor at once, and the camera's two fixed views. */
export function CameraTools({ stage, arrangement }: { stage: Stage; arrangement: Arrangement }) {
  const { t } = useFormat();
  function reset() {
    showOverview();
    stage.lookFrom(null);
  }
  return (
    <View style={styles.tools}>
      {stage.house.storeys.length > 1 &&
        (['stacked', 'apart'] as const).map((own) => (
          <Chip
            key={own}
            testID={`view3d-${own}`}
            icon={ICONS[own]}
            label={t(`view3d.arrangement.${own}`)}
            isSelected={own === arrangement}
            onPress={() => showArrangement(own === arrangement ? 'single' : own)}
            style={styles.chip}
          />
        ))}
      <View style={styles.gap} />
      <IconButton
        testID="view3d-top"
        variant="outlined"
        icon="floor-plan"
        label={t('view3d.topView')}
        onPress={() => stage.lookFrom(TOP_VIEW)}
      />
      <IconButton
        testID="view3d-reset"
        variant="outlined"
        icon="fit-to-screen-outline"
        label={t('view3d.reset')}
        onPress={reset}
      />
    </View>
  );
}
