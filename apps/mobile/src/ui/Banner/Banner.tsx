import { View } from 'react-native';

import { useAnnouncement } from '../Announce';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './Banner.styles';
import type { BannerProps } from './Banner.typings';

export function Banner({ text, detail, icon, tint, children, testID }: BannerProps) {
  useAnnouncement(detail ? `${text}, ${detail}` : text);
  return (
    <Card tint={tint} role="alert" testID={testID} style={styles.banner}>
      <View style={styles.message}>
        <Icon name={icon} tone={tint} />
        <View style={styles.words}>
          <Text variant={detail ? 'heading' : 'label'}>{text}</Text>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </View>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}
