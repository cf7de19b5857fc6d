import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { styles } from './SheetTitleBar.styles';
import type { SheetTitleBarProps } from './SheetTitleBar.typings';

export function SheetTitleBar({ title, caption, leading, onClose }: SheetTitleBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.words}>
        <Text variant="reading" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="muted" aria-live="polite">
            {caption}
          </Text>
        )}
      </View>
      <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
