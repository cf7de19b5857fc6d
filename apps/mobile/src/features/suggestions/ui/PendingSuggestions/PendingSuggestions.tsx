import { useFormat } from '@/hooks/useFormat';
import { useLink } from '@/hooks/useSession';
import { PagedList } from '@/ui/PagedList';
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
  return (
    <>
      <PagedList
        items={pending}
        pageSize={PAGE}
        renderItem={(suggestion) => <SuggestionCard key={suggestion.id} suggestion={suggestion} />}
      />
      {pending.length === 0 && isLoading && <Skeleton height={120} />}
      {pending.length === 0 && !isLoading && (
        <Text tone="muted">{t(isLive ? 'insights.none' : 'insights.notConnected')}</Text>
      )}
    </>
  );
}
