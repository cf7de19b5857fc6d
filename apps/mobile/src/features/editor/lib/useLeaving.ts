import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { fitGrid } from '@/domain/plan/fitGrid';
import { listUnplaced } from '@/domain/plan/listUnplaced';
import { goBack } from '@/hooks/goBack';
import { storePlan } from '@/hooks/storePlan';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, usePlan } from '@/hooks/useHome';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { useMapStore } from '@/store/mapStore';
import { ask, showToast } from '@/store/promptStore';

import { useEditor, useEditorState } from './useEditor';

/** Asks before unsaved work is left, by whichever way back. */
export function useLeaveGuard(): void {
  const { t } = useFormat();
  const editor = useEditor();
  const navigation = useNavigation();
  const { history, sketch } = useEditorState();

  async function confirm(): Promise<boolean> {
    if (editor.isClosed()) return true;
    const answer = await ask({
      title: t('editor.leave.title'),
      message: t('editor.leave.message'),
      confirmLabel: t('editor.leave.confirm'),
    });
    if (answer) await editor.close();
    return answer !== null;
  }

  usePreventRemove(history.past.length > 0 || sketch.length > 1, ({ data }) => {
    void confirm().then((mayLeave) => mayLeave && navigation.dispatch(data.action));
  });
}

/** Saves, then leads on to placement for a first plan or while devices wait for a place. */
export function useSave() {
  const { t } = useFormat();
  const editor = useEditor();
  const isFirstPlan = usePlan().rooms.length === 0;
  const { accessories } = useDirectory();
  const [isBusy, setIsBusy] = useState(false);

  async function save(mustPlace: boolean) {
    const { history, sketch, level } = editor.state.getState();
    if (sketch.length > 1) {
      showToast({ text: t('editor.unfinished'), isProblem: true });
      return;
    }
    const { settings } = history.present;
    const plan = fitGrid({ ...history.present.plan, updatedAt: Date.now() });
    setIsBusy(true);
    const isStored = await storePlan(plan);
    setIsBusy(false);
    // The store has told the user why. The draft stays, and so does the editor.
    if (!isStored) return;
    if (settings) await useHomeSettingsStore.save(settings);
    await Promise.all([editor.close(), useMapStore.save({ floorLevel: level })]);

    const isWaiting = listUnplaced(plan, accessories).some(({ traits }) => !traits.auxiliary);
    if (plan.rooms.length > 0 && (mustPlace || isWaiting)) {
      router.replace('/placement');
      return;
    }
    showToast({ text: t('editor.saved') });
    goBack();
  }

  return { isBusy, save: () => void save(isFirstPlan), saveAndPlace: () => void save(true) };
}
