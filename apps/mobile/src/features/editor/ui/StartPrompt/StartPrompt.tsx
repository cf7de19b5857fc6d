import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Headline } from '@/ui/Headline';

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
      <Headline title={t('editor.start.title')} caption={t(hint)} />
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
