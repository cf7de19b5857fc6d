import { router } from 'expo-router';
import { useState } from 'react';

import { recordAnswer, takeBackAnswer } from '@/domain/suggestions/ledger';
import { draftNightAutomation } from '@/domain/suggestions/rules';
import type { Answer, Suggestion } from '@/domain/suggestions/suggestion.schema';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory, useHomeRooms } from '@/hooks/useHome';
import { useCommands } from '@/hooks/useSession';
import { showToast } from '@/store/promptStore';
import { useSuggestionStore } from '@/store/suggestionStore';

import { describeSuggestion } from './describeSuggestion';

/** A suggestion's words, and the answers that can be given to it. */
export function useSuggestion(suggestion: Suggestion) {
  const format = useFormat();
  const { t } = format;
  const commands = useCommands();
  const [isBusy, setIsBusy] = useState(false);
  const { action, evidence, roomKey, source } = suggestion;
  const room = useHomeRooms().byKey.get(roomKey ?? '')?.name;
  const name = useDirectory().byId.get(action?.accessoryId ?? '')?.name;
  const names = {
    room: room ?? t('insights.unknownRoom'),
    accessory: name ?? t('insights.unknownDevice'),
  };

  const answer = (status: Answer) =>
    void useSuggestionStore.save(({ ledger }) => ({
      ledger: recordAnswer(ledger, suggestion, status, Date.now()),
    }));
  const restore = () =>
    void useSuggestionStore.save(({ ledger }) => ({ ledger: takeBackAnswer(ledger, suggestion) }));

  async function apply() {
    if (!action) return answer('applied');
    if (evidence.rule === 'nightLight') {
      // No answer is recorded: it goes once the automation exists, and stays if that is not saved.
      const title = t('insights.nightLight.automation', { name: names.accessory });
      const draft = JSON.stringify(draftNightAutomation(action.accessoryId, title));
      return router.push({ pathname: '/automation', params: { draft } });
    }
    setIsBusy(true);
    const { accessoryId, state } = action;
    if (await commands.send(accessoryId, state, source === 'ai' ? 'ai' : 'tap')) answer('applied');
    setIsBusy(false);
  }

  function dismiss() {
    answer('dismissed');
    showToast({ text: t('insights.dismissedToast'), onUndo: restore });
  }

  const words = describeSuggestion(suggestion, names, format);
  return { words, room, isBusy, apply, dismiss, restore };
}
