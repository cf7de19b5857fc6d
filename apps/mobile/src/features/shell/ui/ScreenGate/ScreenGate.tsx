import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { HomeRoomsContext } from '@/hooks/homeModel';
import { UpdateGate, UpdateGateContext } from '@/hooks/live/updateGate';
import { useHeldWhileBehind } from '@/hooks/useHeldWhileBehind';
import { useHomeRooms } from '@/hooks/useHome';

/** Spares a screen that is out of sight the cost of live updates. It catches up when shown. */
export function ScreenGate({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const [gate] = useState(() => new UpdateGate());
  // Each device that is placed would otherwise redraw the screens behind.
  const homeRooms = useHeldWhileBehind(useHomeRooms());
  useEffect(() => {
    const stops = [
      navigation.addListener('focus', () => gate.setOpen(true)),
      navigation.addListener('blur', () => gate.setOpen(false)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, gate]);
  return (
    <UpdateGateContext value={gate}>
      <HomeRoomsContext value={homeRooms}>{children}</HomeRoomsContext>
    </UpdateGateContext>
  );
}
