import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import {
  automationDraftSchema,
  listWrongFields,
  sceneDraftSchema,
} from '@/domain/routines/rule.schema';
import { goBack } from '@/hooks/goBack';
import { attempt } from '@/hooks/routines/attempt';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { ask, showToast } from '@/store/promptStore';

const SCHEMAS = { scenes: sceneDraftSchema, automations: automationDraftSchema };

/** A draft being edited. Leaving it unsaved asks first, and a failed save leaves it as it is. */
export function useRoutineEditor<Draft extends { name: string }>(
  first: Draft,
  list: keyof typeof SCHEMAS,
) {
  const { t } = useFormat();
  const session = useSession();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const [opened] = useState(first);
  const [draft, setDraft] = useState(first);
  const [isChecked, setIsChecked] = useState(false);
  const [phase, setPhase] = useState<'editing' | 'saving' | 'deleting' | 'done'>('editing');

  const askToLeave = () =>
    ask({
      title: t('scenes.editor.discard.title'),
      message: t('scenes.editor.discard.message'),
      confirmLabel: t('scenes.editor.discard.confirm'),
    });
  const isUnsaved =
    phase !== 'done' && draft !== opened && JSON.stringify(draft) !== JSON.stringify(opened);

  usePreventRemove(isUnsaved, ({ data }) => {
    void askToLeave().then((answer) => answer && navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (phase === 'done') goBack(`/${list}`);
  }, [phase, list]);

  async function finish(doing: 'saving' | 'deleting', work: () => Promise<unknown>) {
    if (phase !== 'editing') return;
    setPhase(doing);
    const succeeded = await attempt(draft.name, work);
    if (!succeeded) return setPhase('editing');
    void queryClient.invalidateQueries({ queryKey: [session.id, list] });
    // A long list may not show it on its first page.
    if (doing === 'saving')
      showToast({ text: t('scenes.editor.saved', { name: draft.name.trim() }) });
    setPhase('done');
  }

  return {
    draft,
    phase,
    isUnsaved,
    /** What is missing shows only after a first try at saving. */
    wrongFields: isChecked ? listWrongFields(SCHEMAS[list], draft) : [],
    /** Whether it can be saved. */
    check() {
      setIsChecked(true);
      return listWrongFields(SCHEMAS[list], draft).length === 0;
    },
    edit: (change: Partial<Draft>) => setDraft((before) => ({ ...before, ...change })),
    leave: async () => (!isUnsaved || (await askToLeave())) && setPhase('done'),
    save: (work: () => Promise<unknown>) => finish('saving', work),
    async remove(
      work: () => Promise<unknown>,
      message: string = t('scenes.editor.delete.message'),
    ) {
      const title = t('scenes.editor.delete.title', { name: opened.name });
      if (await ask({ title, message, confirmLabel: t('common.delete') }))
        await finish('deleting', work);
    },
  };
}

export type RoutineEditor = ReturnType<typeof useRoutineEditor<{ name: string }>>;
