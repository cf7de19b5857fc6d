import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import type { Accessory } from '@/domain/accessory/accessory.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { isLamp, isShade, listChanges } from '@/domain/rooms/roomActions';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { usePalette } from '@/theme';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

import { styles } from './RoomActions.styles';

const PAIRS = [
  { icon: 'lightbulb-group-outline', test: isLamp, verbs: ['lightsOn', 'lightsOff'] },
  { icon: 'roller-shade', test: isShade, verbs: ['openShades', 'closeShades'] },
] as const;

const CHANGES = {
  lightsOn: { on: true },
  lightsOff: { on: false },
  openShades: { open: true },
  closeShades: { open: false },
} as const;

function Action({ verb, ids }: { verb: keyof typeof CHANGES; ids: string[] }) {
  const { t } = useFormat();
  const borderColor = usePalette().border;
  const { commands } = useSession();
  const list = useCallback((members: Accessory[]) => listChanges(members, CHANGES[verb]), [verb]);
  const actions = useAccessories(ids, list);
  const describe = (count: number) => t(`rooms.actions.${verb}.done`, { count });
  return (
    <View style={[styles.cell, { borderColor }]}>
      <Tappable
        testID={`room-${verb}`}
        label={t(`rooms.actions.${verb}.spoken`)}
        disabled={actions.length === 0}
        onPress={() => void commands.sendAll(actions, { describe })}
        style={styles.action}
      >
        <Text variant="label">{t(`rooms.actions.${verb}.label`)}</Text>
      </Tappable>
    </View>
  );
}

/** All the lights, and all the blinds. Both halves of a pair stay put, whatever the state. */
export function RoomActions({ room }: { room: HomeRoom }) {
  const palette = usePalette();
  const pairs = useMemo(
    () =>
      PAIRS.map((pair) => ({
        ...pair,
        ids: room.accessories.filter(pair.test).map(({ id }) => id),
      })).filter(({ ids }) => ids.length > 0),
    [room],
  );
  if (pairs.length === 0) return null;
  return (
    <View style={styles.pairs}>
      {pairs.map(({ icon, verbs, ids }) => (
        <View key={icon} style={[styles.pair, { borderColor: palette.border }]}>
          <View style={[styles.icon, { backgroundColor: palette.inset }]}>
            <Icon name={icon} size={20} tone="muted" />
          </View>
          {verbs.map((verb) => (
            <Action key={verb} verb={verb} ids={ids} />
          ))}
        </View>
      ))}
    </View>
  );
}
