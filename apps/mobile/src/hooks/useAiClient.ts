import { useQuery } from '@tanstack/react-query';

import type { AiClient } from '@/domain/assistant/assistant.typings';
import { useAiStore } from '@/store/aiStore';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** The saved key, if there is one for the saved address. Undefined while the keychain is read. */
export function useAiKey(): string | null | undefined {
  const { secrets } = useServices();
  const { provider, keyRef } = useAiStore();
  const { data } = useQuery({
    queryKey: ['aiKey', keyRef, provider],
    queryFn: () => secrets.read(keyRef ?? '', provider),
    enabled: keyRef !== null,
    staleTime: Infinity,
    gcTime: 0,
  });
  return keyRef === null ? null : data;
}

/** Null while the assistant is off. `address` is null for the demo's stand-in. */
export function useAiClient(): { client: AiClient; address: string | null } | null {
  const { createAiClient, standInAi } = useServices();
  const { demo } = useSession();
  const { provider, model, enabled, usesStandIn } = useAiStore();
  const key = useAiKey();
  if (demo && usesStandIn) return { client: standInAi, address: null };
  if (!enabled || !key) return null;
  return { client: createAiClient({ url: provider, model, key }), address: provider };
}
