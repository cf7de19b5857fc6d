import { isProtected, letsPeopleIn } from '@/domain/accessory/accessoryRules';
import type { AutomationDraft } from '@/domain/routines/rule.schema';
import { askToWrite } from '@/hooks/routines/attempt';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useScenes } from '@/hooks/useScenes';
import { useSession } from '@/hooks/useSession';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { ask } from '@/store/promptStore';

import { useRoutineEditor } from './useRoutineEditor';

export function useAutomationEditor(first: AutomationDraft) {
  const { t } = useFormat();
  const session = useSession();
  const { byId } = useDirectory();
  const scenes = useScenes().data ?? [];
  const editor = useRoutineEditor(first, 'automations');
  const { draft } = editor;

  /** Nobody is there to be asked when it runs, so what a command would ask about is asked now. */
  async function askAboutGuarded() {
    const settings = useHomeSettingsStore.getState().accessories;
    const sceneActions = scenes.find(({ id }) => id === draft.sceneId)?.actions ?? [];
    const names = [...sceneActions, ...draft.actions].flatMap(({ accessoryId, state }) => {
      const accessory = byId.get(accessoryId);
      if (!accessory) return [];
      const cutsPower =
        state.on === false && isProtected(accessory, settings[accessoryId]?.protected);
      return cutsPower || letsPeopleIn(accessory, state) ? accessory.name : [];
    });
    if (names.length === 0) return true;
    return ask({
      title: t('automations.editor.unattended.title'),
      message: t('automations.editor.unattended.message', { names: names.join(', ') }),
      confirmLabel: t('common.save'),
    });
  }

  return {
    editor,
    scenes,
    async save() {
      if (!(await askAboutGuarded()) || !(await askToWrite(session, 'edit'))) return;
      await editor.save(() =>
        session.platform.saveAutomation({ ...draft, name: draft.name.trim() }),
      );
    },
    async remove(id: string) {
      if (await askToWrite(session, 'edit'))
        await editor.remove(() => session.platform.deleteAutomation(id));
    },
  };
}
