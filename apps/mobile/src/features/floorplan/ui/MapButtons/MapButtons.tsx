import { router } from 'expo-router';

import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

import { styles } from './MapButtons.styles';

/** The ways into the 3D view and the editor, as siblings for the parent to lay out. */
export function MapButtons() {
  const { t } = useFormat();
  return (
    <>
      <Button
        testID="open-3d"
        label={t('map.view3d')}
        spokenLabel={t('map.open3d')}
        onPress={() => router.push('/3d')}
        style={styles.square}
      />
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
