import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';

import type { MapView } from '../../lib/useMapView';

/** Shows once the user has moved the view. */
export function FitButton({ view }: { view: MapView }) {
  const { t } = useFormat();
  if (!view.isMoved) return null;
  return (
    <IconButton
      testID="map-fit"
      variant="outlined"
      icon="fit-to-screen-outline"
      label={t('map.fit')}
      onPress={view.fit}
    />
  );
}
