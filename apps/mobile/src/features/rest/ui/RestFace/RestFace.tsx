import { useWindowDimensions, View } from 'react-native';

import { describeSecurity } from '@/hooks/format/describeSecurity';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useSecurityStatus } from '@/hooks/useSecurity';
import { useLink } from '@/hooks/useSession';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { RestWeather } from '../RestWeather';
import { styles } from './RestFace.styles';

export function RestFace() {
  const format = useFormat();
  const now = useNow();
  const { width, height } = useWindowDimensions();
  const status = useSecurityStatus();
  const security =
    useLink() === 'live'
      ? describeSecurity(status, format)
      : ({ text: format.t('common.notConnected'), tone: 'muted' } as const);
  const fontSize = Math.round(Math.min(width / 5.5, height / 4));

  return (
    <View style={styles.face}>
      <View style={styles.clock}>
        <Text
          testID="rest-clock"
          allowFontScaling={false}
          style={[styles.time, { fontSize, lineHeight: fontSize * 1.15 }]}
        >
          {format.time(now)}
        </Text>
        <Text variant="reading" tone="muted" style={styles.date}>
          {format.date(now, 'dddd D MMMM')}
        </Text>
      </View>
      <RestWeather />
      <View testID="rest-security" style={styles.line}>
        <Icon name="shield-home-outline" tone={security.tone} />
        <Text variant="subtitle" tone={security.tone}>
          {security.text}
        </Text>
      </View>
    </View>
  );
}
