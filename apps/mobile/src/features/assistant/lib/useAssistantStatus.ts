import type { StatusLine } from '@/hooks/format/describeSecurity';
import { usePendingSuggestions } from '@/features/suggestions';
import { useAiClient } from '@/hooks/useAiClient';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Counts what the tab lists. Without a provider it reads "Off", so the rules need not run. */
export function useAssistantStatus(): StatusLine {
  const { t } = useFormat();
  const isSetUp = useAiClient() !== null;
  const isOnline = useIsOnline();
  const count = usePendingSuggestions(isSetUp && isOnline).pending.length;

  if (!isSetUp) return { text: t('assistant.status.off'), tone: 'muted' };
  if (!isOnline) return { text: t('assistant.status.offline'), tone: 'muted' };
  if (count === 0) return { text: t('assistant.status.ready'), tone: 'muted' };
  return { text: t('assistant.status.pending', { count }), tone: 'accent' };
}
