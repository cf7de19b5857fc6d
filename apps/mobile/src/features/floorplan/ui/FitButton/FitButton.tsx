import type { StyleProp, ViewStyle } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';

import type { MapView } from '../../lib/useMapView';

/** Shows once the user has moved the view. */
export function FitButton({ view, style }: { view: MapView; style?: StyleProp<ViewStyle> }) {
  const { t } = useFormat();
  if (!view.isMoved) return null;
  return (
    <IconButton
      testID="map-fit"
      variant="outlined"
      icon="fit-to-screen-outline"
      label={t('map.fit')}
      onPress={view.fit}
      style={style}
    />
  );
}
