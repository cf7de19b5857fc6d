import { router } from 'expo-router';

import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { usePalette } from '@/theme';

import { styles } from './MapButtons.styles';

/** The ways into the 3D view and the editor, as siblings for the parent to lay out. */
export function MapButtons() {
  const { t } = useFormat();
  const { surface, border } = usePalette();
  return (
    <>
      <Tappable
        testID="open-3d"
        label={t('map.open3d')}
        onPress={() => router.push('/3d')}
        style={[styles.button, { backgroundColor: surface, borderColor: border }]}
      >
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {t('map.view3d')}
        </Text>
      </Tappable>
      <IconButton
        testID="open-editor"
        variant="outlined"
        icon="pencil-outline"
        label={t('map.edit')}
        onPress={() => router.push('/editor')}
      />
    </>
  );
}
