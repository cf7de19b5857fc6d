import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { styles } from './ScreenHeader.styles';
import type { ScreenHeaderProps } from './ScreenHeader.typings';

export function ScreenHeader({ title, caption, action, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.words}>
        <Text variant={onBack ? 'reading' : 'title'} role="heading" aria-level={1}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
