import type { AutomationDraft } from '@/domain/routines/rule.schema';
import { useFormat } from '@/hooks/useFormat';
import { Section } from '@/ui/Section';

import { useAutomationEditor } from '../../../lib/useAutomationEditor';
import { ConditionList } from '../../ConditionList';
import { EditorScreen } from '../../EditorScreen';
import { FormProblem } from '../../FormProblem';
import { SceneChoice } from '../../SceneChoice';
import { TargetList } from '../../TargetList';
import { TriggerFields } from '../../TriggerFields';

export function AutomationEditorForm({ first }: { first: AutomationDraft }) {
  const { t } = useFormat();
  const { editor, scenes, save, remove } = useAutomationEditor(first);
  const { draft, edit } = editor;
  const { id } = draft;
  const isWrong = (path: string) => editor.wrongFields.includes(path);

  return (
    <EditorScreen
      title={t(id === null ? 'automations.add' : 'automations.edit')}
      editor={editor}
      onSave={() => void save()}
      onDelete={id === null ? undefined : () => void remove(id)}
    >
      <Section title={t('automations.editor.when')}>
        <TriggerFields
          value={draft.trigger}
          isWrong={(field) => isWrong(`trigger.${field}`)}
          onChange={(trigger) => edit({ trigger })}
        />
      </Section>
      <Section title={t('automations.editor.onlyIf')}>
        <ConditionList
          value={draft.conditions}
          isWrong={(path) => isWrong(`conditions.${path}`)}
          onChange={(conditions) => edit({ conditions })}
        />
      </Section>
      <Section title={t('automations.editor.then')}>
        <SceneChoice
          scenes={scenes}
          value={draft.sceneId}
          onChange={(sceneId) => edit({ sceneId })}
        />
        <TargetList actions={draft.actions} onChange={(actions) => edit({ actions })} />
        {isWrong('actions') && <FormProblem text={t('automations.editor.noActions')} />}
      </Section>
    </EditorScreen>
  );
}
