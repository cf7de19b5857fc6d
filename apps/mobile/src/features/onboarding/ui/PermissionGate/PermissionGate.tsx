import { useState, type ReactNode } from 'react';

import { useLink } from '@/hooks/useSession';
import { selectHome, useHubsStore } from '@/store/connectionStore';

import { useSelectedHub } from '../../lib/useSelectedHub';
import { PermissionCard } from '../PermissionCard';
import { SignInFlow } from '../SignInFlow';

const leave = () => void selectHome(null);

const allowDemo = () =>
  void useHubsStore.save(({ demoFaults }) => ({
    demoFaults: { ...demoFaults, denied: false },
  }));

/** Nothing of a home shows while its platform refuses access. */
export function PermissionGate({ children }: { children: ReactNode }) {
  const hub = useSelectedHub();
  const [isMending, setIsMending] = useState(false);
  if (useLink() !== 'denied') return children;
  if (!hub) return <PermissionCard source="demo" onMend={allowDemo} onLeave={leave} />;
  if (isMending) return <SignInFlow known={hub} onLeave={() => setIsMending(false)} />;
  return (
    <PermissionCard
      source="hub"
      onMend={() => setIsMending(true)}
      onRetry={() => void selectHome(hub.homeId)}
      onLeave={leave}
    />
  );
}
