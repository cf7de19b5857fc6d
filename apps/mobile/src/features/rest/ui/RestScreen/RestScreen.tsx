import { StatusBar } from 'expo-status-bar';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isNight } from '@/domain/rest/restRules';
import { getTimeOfDay } from '@/domain/time';
import { AlertBanner } from '@/features/shell';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAlerts } from '@/hooks/useSecurity';
import { useServices } from '@/hooks/useServices';
import { useRestStore } from '@/store/restStore';
import { PALETTES, SchemeContext, SPACE, useScheme } from '@/theme';
import { WhileInFront } from '@/ui/WhileInFront';

import { useRestingDisplay } from '../../lib/useRestingDisplay';
import { useWake } from '../../lib/useWake';
import { RestFace } from '../RestFace';
import { styles } from './RestScreen.styles';

export function RestScreen() {
  const { t, timeZone } = useFormat();
  const { hasBacklight } = useServices().display;
  const { top } = useSafeAreaInsets();
  const isDark = isNight(getTimeOfDay(useNow(), timeZone), useRestStore());
  // An alert has to be seen from across the room.
  const isDimmed = useAlerts().length === 0 && isDark;
  const ownScheme = useScheme();
  const scheme = isDark ? 'dark' : ownScheme;
  const wake = useWake();
  useRestingDisplay(isDimmed);

  return (
    <SchemeContext value={scheme}>
      <View
        testID="rest-screen"
        style={[
          styles.screen,
          isDimmed ? styles.night : { backgroundColor: PALETTES[scheme].page },
        ]}
      >
        <WhileInFront>
          <StatusBar hidden />
        </WhileInFront>
        <Pressable
          {...wake}
          role="button"
          aria-label={t('rest.wake')}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.alerts, { marginTop: top + SPACE.md }]}>
          <AlertBanner />
        </View>
        <View
          testID={isDimmed ? 'rest-dimmed' : undefined}
          style={[styles.stage, isDimmed && !hasBacklight && styles.faded]}
        >
          <RestFace />
        </View>
      </View>
    </SchemeContext>
  );
}
