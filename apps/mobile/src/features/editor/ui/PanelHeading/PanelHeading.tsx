import type { ReactNode } from 'react';
import { View } from 'react-native';

import { removeSelected, select } from '@/domain/editor/editorState';
import { useFormat } from '@/hooks/useFormat';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { useEditor } from '../../lib/useEditor';
import { styles } from '../editor.styles';

interface PanelHeadingProps {
  /** What is selected. */
  title: string;
  /** Under the title. */
  caption?: string;
  /** A button before the one that deletes it. */
  children?: ReactNode;
}

export function PanelHeading({ title, caption, children }: PanelHeadingProps) {
  const { t } = useFormat();
  const { act } = useEditor();
  const remove = () =>
    act((now) =>
      removeSelected(select(now, now.selection && { ...now.selection, corner: undefined })),
    );
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      {children}
      <IconButton
        testID="editor-delete"
        icon="trash-can-outline"
        tone="danger"
        variant="outlined"
        label={t('common.delete')}
        onPress={remove}
      />
    </View>
  );
}
