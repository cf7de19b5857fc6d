import { getFailure } from '@/domain/platform/platformError';
import { useFormat } from '@/hooks/useFormat';
import { usePlatformQuery } from '@/hooks/usePlatformQuery';

/** Why nothing can be saved from here, and how to change that. Null if it can. */
export function useEditingProblem(): string | null {
  const { t } = useFormat();
  const { data } = usePlatformQuery(['directory', 'editing'], ({ platform }) =>
    platform.checkEditing().then(() => null, getFailure),
  );
  if (data === 'notAllowed') return t('scenes.notAdmin');
  return data === 'blockedOrigin' ? t('failure.blockedOrigin') : null;
}
