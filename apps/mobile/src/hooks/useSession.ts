import { useCallback, useSyncExternalStore } from 'react';

import type { Link } from '@/domain/platform/platform.typings';

import type { Commands } from './commands/createCommands';
import { SessionContext, type Session } from './session';
import { useRequiredContext } from './useRequiredContext';

/** Every route is inside an open home. */
export function useSession(): Session {
  return useRequiredContext(SessionContext);
}

export function useCommands(): Commands {
  return useSession().commands;
}

export function useLink(): Link {
  const { platform } = useSession();
  const subscribe = useCallback((listener: () => void) => platform.watch(listener), [platform]);
  return useSyncExternalStore(subscribe, () => platform.getLink());
}
