import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Workbench } from '@/ui/Workbench';

import { EditorContext } from '../../lib/editorStore';
import { useNewEditor } from '../../lib/useEditor';
import { useLeaveGuard, useSave } from '../../lib/useLeaving';
import { EditorGrid } from '../EditorGrid';
import { EditorPanel } from '../EditorPanel';

function OpenEditor() {
  const { t } = useFormat();
  const { isBusy, save } = useSave();
  useLeaveGuard();
  return (
    <Workbench
      testID="editor"
      title={t('editor.title')}
      onBack={() => goBack()}
      action={
        <Button
          testID="plan-save"
          variant="filled"
          label={t('common.save')}
          isBusy={isBusy}
          onPress={save}
        />
      }
      panel={<EditorPanel />}
    >
      <EditorGrid />
    </Workbench>
  );
}

export function EditorScreen() {
  const editor = useNewEditor();
  return (
    editor && (
      <EditorContext value={editor}>
        <OpenEditor />
      </EditorContext>
    )
  );
}
