import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { styles } from './SheetHeader.styles';
import type { SheetHeaderProps } from './SheetHeader.typings';

export function SheetHeader({ title, caption, leading, onClose }: SheetHeaderProps) {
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
