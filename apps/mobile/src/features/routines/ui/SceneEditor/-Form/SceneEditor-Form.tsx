import type { Scene, SceneDraft } from '@/domain/routines/scene.typings';
import { useAutomationListing } from '@/hooks/routines/useSchedule';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { Section } from '@/ui/Section';

import { useRoutineEditor } from '../../../lib/useRoutineEditor';
import { EditorScreen } from '../../EditorScreen';
import { FormProblem } from '../../FormProblem';
import { RunButton } from '../../RunButton';
import { TargetList } from '../../TargetList';

export function SceneEditorForm({ scene }: { scene?: Scene }) {
  const { t } = useFormat();
  const { platform } = useSession();
  const automations = useAutomationListing().data?.automations ?? [];
  const editor = useRoutineEditor<SceneDraft>(
    { id: scene?.id ?? null, name: scene?.name ?? '', actions: scene?.actions ?? [] },
    'scenes',
  );
  const { draft, wrongFields, isUnsaved } = editor;

  function remove({ id }: Scene) {
    const names = automations
      .flatMap(({ name, sceneIds }) => (sceneIds.includes(id) ? name : []))
      .join(', ');
    void editor.remove(
      () => platform.deleteScene(id),
      names ? t('scenes.editor.delete.used', { names }) : undefined,
    );
  }

  return (
    <EditorScreen
      title={t(scene ? 'scenes.edit' : 'scenes.add')}
      editor={editor}
      // The saved scene would not do what the screen shows.
      action={scene && !isUnsaved && <RunButton scene={scene} />}
      onSave={() =>
        void editor.save(() => platform.saveScene({ ...draft, name: draft.name.trim() }))
      }
      onDelete={scene && (() => remove(scene))}
    >
      <Section title={t('scenes.editor.devices')} caption={t('scenes.editor.devicesCaption')}>
        <TargetList actions={draft.actions} onChange={(actions) => editor.edit({ actions })} />
        {wrongFields.includes('actions') && <FormProblem text={t('scenes.editor.noDevices')} />}
      </Section>
    </EditorScreen>
  );
}
