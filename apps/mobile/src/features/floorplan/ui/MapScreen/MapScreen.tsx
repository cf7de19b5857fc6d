import { Screen } from '@/ui/Screen';

export function MapScreen() {
  return (
    <Screen testID="map" title="Map">
      {null}
    </Screen>
  );
}
