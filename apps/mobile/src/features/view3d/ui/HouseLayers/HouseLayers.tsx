import { useMemo } from 'react';

import { useHomeRooms, usePlan } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';
import { useScheme } from '@/theme';

import { useReadings } from '../../lib/environment/useReadings';
import { chooseCalmLabel } from '../../lib/labels/calmLabel';
import { useIsRoomy } from '../../lib/labels/useIsRoomy';
import type { Scenery } from '../../lib/looks/scenery';
import { usePaint } from '../../lib/looks/usePaint';
import type { Storey } from '../../lib/mesh/mesh.typings';
import type { Guard } from '../../lib/security/guards';
import { useSignals } from '../../lib/security/useSignals';
import type { Stage } from '../../lib/stage/stage';
import { useViewStore } from '../../lib/viewStore';
import { DeviceLabel } from '../DeviceLabel';
import { FloorLabel } from '../FloorLabel';
import { GuardLabel } from '../GuardLabel';
import { RoomLabel } from '../RoomLabel';

interface HouseLayersProps {
  /** What is painted. */
  stage: Stage;
  /** Those in view. Keep it stable. */
  storeys: readonly Storey[];
  /** Of the whole house. */
  guards: readonly Guard[];
}

/** With more rooms than this over several floors, each floor's own label speaks for them. */
const MOST_LABELLED_ROOMS = 40;

/** With more rooms in view, names would crowd the readings out. */
const MOST_NAMED_ROOMS = { narrow: 10, wide: 24 };

const knowNothing = () => undefined;

/** Paints the layer in front onto the house, and labels it. */
export function HouseLayers({ stage, storeys, guards }: HouseLayersProps) {
  const { layer, roomKey, replayAt } = useViewStore();
  const { live } = useSession();
  const { byDrawnId, byKey } = useHomeRooms();
  const { placements } = usePlan();
  const isRoomy = useIsRoomy();
  const scheme = useScheme();
  const { readings, isAwaited } = useReadings(storeys, replayAt);
  const signals = useSignals();
  const getAccessory = replayAt === null ? live.get : knowNothing;
  const scenery: Scenery = useMemo(
    () => ({ layer, scheme, readings, isAwaited, signals, getAccessory }),
    [layer, scheme, readings, isAwaited, signals, getAccessory],
  );
  usePaint(stage, storeys, guards, scenery);

  const isAlone = storeys.length === 1;
  const rooms = storeys.flatMap(({ geometry }) => geometry.rooms);
  const isLabelled = isAlone || rooms.length <= MOST_LABELLED_ROOMS;
  const isTerse = roomKey === null && rooms.length > MOST_NAMED_ROOMS[isRoomy ? 'wide' : 'narrow'];
  const levels = new Set(storeys.map(({ floor }) => floor.level));
  const guardsInView = guards.filter(({ level }) => levels.has(level));
  const whenCalm = chooseCalmLabel(guardsInView.length, isRoomy && isAlone);
  const openId = byKey.get(roomKey ?? '')?.drawn?.id;
  const tense = replayAt === null ? 'now' : 'past';

  return (
    <>
      {!isAlone &&
        storeys.map((storey) => (
          <FloorLabel key={storey.floor.level} storey={storey} guards={guards} scenery={scenery} />
        ))}
      {layer === 'security' &&
        isLabelled &&
        guardsInView.map((guard) => (
          <GuardLabel
            key={guard.key}
            guard={guard}
            signals={signals}
            whenCalm={guard.roomIds.includes(openId ?? '') ? 'words' : whenCalm}
          />
        ))}
      {isLabelled &&
        (layer === 'environment' || isAlone || isRoomy) &&
        rooms.map((geometry) => {
          const { id } = geometry.room;
          const room = byDrawnId.get(id);
          if (!room || geometry.shapes.length === 0 || id === openId) return null;
          const shows = layer === 'security' ? 'name' : tense;
          return (
            <RoomLabel
              key={id}
              {...readings[id]}
              room={room}
              geometry={geometry}
              shows={shows}
              isTerse={isTerse}
              isAwaited={isAwaited}
            />
          );
        })}
      {layer === 'environment' &&
        openId !== undefined &&
        placements
          .filter(({ roomId, hidden }) => roomId === openId && !hidden)
          .map((placement) => <DeviceLabel key={placement.id} placement={placement} />)}
    </>
  );
}
