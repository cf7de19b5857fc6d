import { getPlan, replaceDraft } from '@/domain/editor/editorState';
import { ImportSheet, useImport } from '@/features/planFile';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';

import { useEditor, useEditorState } from '../../lib/useEditor';

/** A file replaces the draft as one step, and the saved plan only on saving. */
export function ImportButton() {
  const { t } = useFormat();
  const { act } = useEditor();
  const current = getPlan(useEditorState());
  const { chosen, pick, close } = useImport();
  return (
    <>
      <Button
        testID="plan-import"
        icon="file-import-outline"
        label={t('planFile.import')}
        onPress={pick}
      />
      {chosen && (
        <ImportSheet
          chosen={chosen}
          current={current}
          onConfirm={({ plan, settings }) => act((now) => replaceDraft(now, { plan, settings }))}
          onClose={close}
        />
      )}
    </>
  );
}
