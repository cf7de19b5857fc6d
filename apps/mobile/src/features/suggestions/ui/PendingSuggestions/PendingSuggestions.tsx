import { useState } from 'react';

import { useFormat } from '@/hooks/useFormat';
import { useLink } from '@/hooks/useSession';
import { Button } from '@/ui/Button';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { usePendingSuggestions } from '../../lib/usePendingSuggestions';
import { SuggestionCard } from '../SuggestionCard';

const PAGE = 12;

/** The cards alone, for a parent that spaces its children. */
export function PendingSuggestions() {
  const { t } = useFormat();
  const { pending, isLoading } = usePendingSuggestions();
  const isLive = useLink() === 'live';
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {pending.slice(0, shown).map((suggestion) => (
        <SuggestionCard key={suggestion.id} suggestion={suggestion} />
      ))}
      {pending.length > shown && (
        <Button label={t('common.expand')} onPress={() => setShown(shown + PAGE)} />
      )}
      {pending.length === 0 && isLoading && <Skeleton height={120} />}
      {pending.length === 0 && !isLoading && (
        <Text tone="muted">{t(isLive ? 'insights.none' : 'insights.notConnected')}</Text>
      )}
    </>
  );
}
