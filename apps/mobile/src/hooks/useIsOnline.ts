import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Whether any network is joined. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.watch(setIsOnline), [network]);
  return isOnline;
}
