import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { AiError } from '@/domain/assistant/aiError';
import type { AiClient, AiMessage } from '@/domain/assistant/assistant.typings';
import { readCards } from '@/domain/assistant/proposals';
import { addProposals } from '@/domain/suggestions/ledger';
import { newId } from '@/hooks/newId';
import { useFormat } from '@/hooks/useFormat';
import { useHomeRooms } from '@/hooks/useHome';
import { useSuggestionStore } from '@/store/suggestionStore';

import type { HomeSummary } from './summariseHome';

const REMEMBERED_TURNS = 5;
const LONGEST_ANSWER = 2000;

export interface Turn {
  /** The user's. */
  question: string;
  /** The provider's. */
  answer: string;
  /** Its cards, in the ledger. */
  suggestionIds: string[];
  /** How many cards failed the check. */
  dropped: number;
}

/** The conversation lasts while its screen does. Only its cards are stored. */
export function useChat(client: AiClient | undefined, summary: HomeSummary) {
  const { language } = useFormat();
  const { byAccessoryId } = useHomeRooms();
  const [turns, setTurns] = useState<Turn[]>([]);
  const [draft, setDraft] = useState('');

  const { mutate, reset, isPending, error, variables } = useMutation({
    async mutationFn(question: string) {
      if (!client) throw new AiError('badKey');
      const messages = turns.slice(-REMEMBERED_TURNS).flatMap((turn): AiMessage[] => [
        { role: 'user', text: turn.question },
        { role: 'assistant', text: JSON.stringify({ text: turn.answer }) },
      ]);
      messages.push({ role: 'user', text: question });
      const reply = await client.propose({ summary: summary.text, messages, language });
      const getRoomKey = (id: string) => byAccessoryId.get(id)?.key ?? null;
      const home = { known: summary.known, getRoomKey, newId, now: Date.now() };
      return { answer: reply.text.slice(0, LONGEST_ANSWER), ...readCards(reply.cards, home) };
    },
  });

  function send(text: string) {
    const question = text.trim();
    if (question === '' || isPending) return;
    // A callback given here is dropped if the home closes first, so no reply lands in another.
    mutate(question, {
      onSuccess({ answer, proposals, dropped }) {
        const { ledger } = useSuggestionStore.getState();
        const added = addProposals(ledger, proposals, Date.now());
        void useSuggestionStore.save({ ledger: added.ledger });
        setTurns((before) => [...before, { question, answer, suggestionIds: added.ids, dropped }]);
        setDraft((typed) => (typed.trim() === question ? '' : typed));
      },
    });
  }

  return {
    turns,
    draft,
    setDraft,
    send,
    isWaiting: isPending,
    failure: error && (error instanceof AiError ? error : new AiError('malformed')),
    retry: () => send(variables ?? ''),
    clear() {
      setTurns([]);
      reset();
    },
  };
}
