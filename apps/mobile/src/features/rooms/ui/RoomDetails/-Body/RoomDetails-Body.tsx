import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { listRoomScenes } from '@/domain/rooms/roomActions';
import { isPlace } from '@/domain/rooms/roomOrder';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useScenes } from '@/hooks/useScenes';
import { useLink } from '@/hooks/useSession';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Later } from '@/ui/Later';
import { Skeleton } from '@/ui/Skeleton';

import { RoomActions } from '../../RoomActions';
import { RoomDevices } from '../../RoomDevices';
import { RoomHint } from '../../RoomHint';
import { RoomReadings } from '../../RoomReadings';
import { SaveSceneButton } from '../../SaveSceneButton';
import { SceneButtons } from '../../SceneButtons';
import { styles } from '../RoomDetails.styles';
import type { RoomDetailsProps } from '../RoomDetails.typings';

type BodyProps = Pick<RoomDetailsProps, 'origin'> & { room: HomeRoom };

function Links({ room, origin }: BodyProps) {
  const { t } = useFormat();
  const showOnMap = useShowOnMap();
  const { key: roomKey, floorLevel } = room;
  if (!isPlace(room)) return null;
  return (
    <View style={styles.links}>
      <SaveSceneButton room={room} style={styles.wideLink} />
      {!room.drawn && (
        <Button
          icon="pencil-outline"
          label={t('rooms.draw')}
          onPress={() => router.push('/editor')}
          style={styles.link}
        />
      )}
      {room.drawn && origin !== 'map' && (
        <Button
          testID="show-on-map"
          icon="floor-plan"
          label={t('rooms.showOnMap')}
          onPress={() => showOnMap({ floorLevel, roomKey })}
          style={styles.link}
        />
      )}
      {room.drawn && origin !== '3d' && (
        <Button
          testID="show-in-3d"
          icon="cube-outline"
          label={t('rooms.showIn3d')}
          onPress={() => router.push({ pathname: '/3d', params: { room: roomKey } })}
          style={styles.link}
        />
      )}
    </View>
  );
}

function Scenes({ room }: { room: HomeRoom }) {
  const { data } = useScenes();
  const scenes = useMemo(() => listRoomScenes(data ?? [], room.accessoryIds), [data, room]);
  return <SceneButtons scenes={scenes} />;
}

function Unlisted() {
  const { t } = useFormat();
  const { status } = useDirectory();
  const link = useLink();
  if (status === 'loading' && link !== 'lost') {
    return [96, 48, 48].map((height, index) => <Skeleton key={index} height={height} />);
  }
  return status === 'ready' ? (
    <EmptyState
      icon="lightbulb-outline"
      title={t('rooms.emptyRoom.title')}
      message={t('rooms.emptyRoom.message')}
    >
      <Button label={t('rooms.emptyRoom.action')} onPress={() => router.push('/placement')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="lan-disconnect"
      title={t('rooms.unlinked.title')}
      message={t('rooms.unlinked.message')}
    />
  );
}

export const RoomDetailsBody = memo(function RoomDetailsBody({ room, origin }: BodyProps) {
  const isRoom = isPlace(room);
  return (
    <>
      {room.accessories.length === 0 ? (
        <Unlisted />
      ) : (
        <>
          {isRoom && <RoomHint room={room} />}
          {isRoom && <RoomReadings room={room} />}
          <RoomActions room={room} />
          {isRoom && <Scenes room={room} />}
          <RoomDevices room={room} />
        </>
      )}
      <Later>
        <Links room={room} origin={origin} />
      </Later>
    </>
  );
});
