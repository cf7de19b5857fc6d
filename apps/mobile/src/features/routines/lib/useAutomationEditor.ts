import { listRiskyTargets } from '@/domain/accessory/risks';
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
    const risky = listRiskyTargets(draft, scenes, {
      getAccessory: (id) => byId.get(id),
      settings: useHomeSettingsStore.getState().accessories,
    });
    if (risky?.length === 0) return true;
    const names = risky?.map(({ name }) => name).join(', ');
    return ask({
      title: t('automations.editor.unattended.title'),
      message: names
        ? t('automations.editor.unattended.message', { names })
        : t('commands.ask.scene.unknown'),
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
