import { useEffect, useState } from 'react';

import { useDirectory } from '@/hooks/useHome';
import { useLink } from '@/hooks/useSession';

export type LinkProblem = 'connecting' | 'lost' | 'failed';

/** A usual start is quicker than this, and should not flash a notice. */
const PATIENCE_MS = 2000;

export function useLinkProblem(): LinkProblem | null {
  const link = useLink();
  const { status } = useDirectory();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (link !== 'connecting') return;
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [link]);

  if (link === 'lost') return 'lost';
  if (link === 'connecting') return isSlow ? 'connecting' : null;
  return status === 'failed' ? 'failed' : null;
}
