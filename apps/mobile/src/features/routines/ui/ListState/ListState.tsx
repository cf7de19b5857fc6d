import type { UseQueryResult } from '@tanstack/react-query';

import { getFailure } from '@/domain/platform/platformError';
import { useFormat } from '@/hooks/useFormat';
import { useLink } from '@/hooks/useSession';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Skeleton } from '@/ui/Skeleton';

const SKELETON_HEIGHT = 240;

/** Stands in for something that is not on screen: it is loading, out of reach, or gone. */
export function ListState({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useFormat();
  const isLost = useLink() === 'lost';
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('scenes.loadFailed')}
        message={t(`failure.${getFailure(query.error)}`)}
      >
        <Button label={t('common.retry')} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data) return <EmptyState icon="help-circle-outline" title={t('scenes.gone')} />;
  if (isLost) return <EmptyState icon="link-variant-off" title={t('failure.unreachable')} />;
  return <Skeleton height={SKELETON_HEIGHT} />;
}
