import { router } from 'expo-router';

import { useFormat } from '@/hooks/useFormat';
import { useUnplaced } from '@/hooks/usePlacing';
import { Button } from '@/ui/Button';

/** Shows while the platform has devices that the plan does not. */
export function PlaceNewButton() {
  const { t } = useFormat();
  const count = useUnplaced().length;
  if (count === 0) return null;
  return (
    <Button
      testID="place-new"
      icon="map-marker-plus-outline"
      label={t('map.placeNew', { count })}
      onPress={() => router.push('/placement')}
    />
  );
}
