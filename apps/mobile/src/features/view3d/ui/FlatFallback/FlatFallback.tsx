import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapScreen } from '@/features/floorplan';
import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { SPACE, usePalette } from '@/theme';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

/** The map, under a word on why it is not the 3D view. */
export function FlatFallback() {
  const { t } = useFormat();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().page }}>
      <View style={{ padding: SPACE.sm, paddingTop: insets.top + SPACE.sm }}>
        <Banner
          testID="view3d-unavailable"
          tint="warning"
          icon="cube-off-outline"
          text={t('view3d.unavailable.title')}
          detail={t('view3d.unavailable.message')}
        >
          <Button label={t('common.back')} onPress={() => goBack()} />
        </Banner>
      </View>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
        <MapScreen />
      </SafeAreaInsetsContext>
    </View>
  );
}
