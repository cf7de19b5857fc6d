import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePalette } from '@/theme';

import { useAnnouncement } from '../Announce';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { styles } from './Toast.styles';

interface ToastProps {
  /** One sentence. */
  text: string;
  /** Marks it as a failure. */
  isProblem?: boolean;
  /** Shows an Undo button. */
  onUndo?(): void;
  /** A tap on its words. */
  onDismiss(): void;
}

export function Toast({ text, isProblem, onUndo, onDismiss }: ToastProps) {
  const { t } = useTranslation();
  useAnnouncement(text);
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <View role="alert" testID="toast" style={[styles.toast, colors]}>
      <Tappable label={text} onPress={onDismiss} style={styles.message}>
        <Icon
          name={isProblem ? 'alert-circle-outline' : 'check'}
          size={20}
          tone={isProblem ? 'danger' : 'success'}
        />
        <Text variant="label" style={styles.words}>
          {text}
        </Text>
      </Tappable>
      {onUndo && <Button variant="text" testID="undo" label={t('common.undo')} onPress={onUndo} />}
    </View>
  );
}
