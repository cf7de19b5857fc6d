import { isPending } from '@/domain/suggestions/ledger';
import type { StatusLine } from '@/hooks/format/describeSecurity';
import { useAiClient } from '@/hooks/useAiClient';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useSuggestionStore } from '@/store/suggestionStore';

/** Counts the AI's own proposals only, as the rules are not run until their tab is opened. */
export function useAssistantStatus(): StatusLine {
  const { t } = useFormat();
  const isSetUp = useAiClient() !== null;
  const isOnline = useIsOnline();
  const now = useNow();
  const count = useSuggestionStore(
    ({ ledger }) => ledger.filter((it) => isPending(it, now)).length,
  );
  if (!isSetUp) return { text: t('assistant.status.off'), tone: 'muted' };
  if (!isOnline) return { text: t('assistant.status.offline'), tone: 'muted' };
  if (count === 0) return { text: t('assistant.status.ready'), tone: 'muted' };
  return { text: t('assistant.status.pending', { count }), tone: 'accent' };
}
