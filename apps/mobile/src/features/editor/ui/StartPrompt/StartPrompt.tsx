import { View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { useAutoLayout } from '../../lib/useAutoLayout';
import { useEditor, useEditorState } from '../../lib/useEditor';
import { ImportButton } from '../ImportButton';

/** The three ways to a first plan. */
export function StartPrompt() {
  const { t } = useFormat();
  const editor = useEditor();
  const state = useEditorState();
  const layout = useAutoLayout(() => void editor.close());
  const hint = state.tool === 'polygon' ? 'editor.hint.polygon' : 'editor.start.message';
  return (
    <>
      <View>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('editor.start.title')}
        </Text>
        <Text tone="muted">{t(hint)}</Text>
      </View>
      <Button
        testID="plan-auto"
        variant="filled"
        icon="auto-fix"
        label={t('editor.start.auto')}
        isBusy={layout.isBusy}
        onPress={layout.start}
      />
      <ImportButton />
    </>
  );
}
