import { useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { UpdateGate, UpdateGateContext } from '@/hooks/live/updateGate';
import { useSession } from '@/hooks/useSession';

import type { SightStore } from '../trackSight';

interface RoomCardsGateProps {
  /** Of its line in the list. */
  index: number;
  /** The lines on the screen. */
  sight: SightStore;
  /** The line's cards. */
  children: ReactNode;
}

/** In a flood of changes, a line waits until it is on the screen. */
export function RoomCardsGate({ index, sight, children }: RoomCardsGateProps) {
  const screenGate = useContext(UpdateGateContext);
  const gate = useMemo(() => new UpdateGate(screenGate), [screenGate]);
  const isFlooded = useStore(useSession().live.flood);
  const isSeen = useStore(sight, ({ first, last }) => index >= first && index <= last);
  const isOpen = isSeen || !isFlooded;
  useEffect(() => gate.setOpen(isOpen), [gate, isOpen]);

  return <UpdateGateContext value={gate}>{children}</UpdateGateContext>;
}
