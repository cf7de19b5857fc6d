import { useStore } from 'zustand';

import { getPlan } from '@/domain/editor/editorState';
import { goBack } from '@/hooks/goBack';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Workbench } from '@/ui/Workbench';

import { EditorContext } from '../../lib/editorStore';
import { useEditor, useNewEditor } from '../../lib/useEditor';
import { useLeaveGuard, useSave } from '../../lib/useLeaving';
import { EditorGrid } from '../EditorGrid';
import { EditorPanel } from '../EditorPanel';

function OpenEditor() {
  const { t } = useFormat();
  const { isBusy, save } = useSave();
  const isBlank = useStore(useEditor().state, (state) => getPlan(state).rooms.length === 0);
  useLeaveGuard();
  return (
    <Workbench
      testID="editor"
      title={t('editor.title')}
      onBack={() => goBack()}
      action={
        <Button
          testID="plan-save"
          variant={isBlank ? 'outlined' : 'filled'}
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
