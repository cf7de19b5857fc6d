import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { PlatformTopic } from '@/domain/platform/platform.typings';

import type { Session } from './session';
import { useLink, useSession } from './useSession';

type Options<T> = Omit<UseQueryOptions<T>, 'queryKey' | 'queryFn' | 'enabled'> & {
  enabled?: boolean;
};

/**
 * Reads from the platform while the link is live. It reads again when the platform reports that
 * the key's topic changed, and after a lost link.
 */
export function usePlatformQuery<T>(
  key: [topic: PlatformTopic | 'history' | 'calendar', ...rest: unknown[]],
  read: (session: Session) => Promise<T>,
  { enabled = true, ...options }: Options<T> = {},
): UseQueryResult<T> {
  const session = useSession();
  const isLive = useLink() === 'live';
  return useQuery({
    ...options,
    queryKey: [session.id, ...key],
    queryFn: () => read(session),
    enabled: enabled && isLive,
  });
}
