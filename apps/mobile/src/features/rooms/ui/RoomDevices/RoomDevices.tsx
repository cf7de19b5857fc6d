import { useMemo, useState } from 'react';

import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { splitByType } from '@/domain/rooms/roomOrder';
import { useFormat } from '@/hooks/useFormat';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { Button } from '@/ui/Button';
import { Later } from '@/ui/Later';

import { useRoomActivity } from '../../lib/useRoomActivity';
import { RoomDevicesActivity } from './-Activity';
import { RoomDevicesGroup } from './-Group';

/** A room's accessories by type, those that were hidden, and what they did lately. */
export function RoomDevices({ room }: { room: HomeRoom }) {
  const { t } = useFormat();
  const settings = useHomeSettingsStore((state) => state.accessories);
  const [showsHidden, setShowsHidden] = useState(false);
  const activity = useRoomActivity(room);
  const latest = useMemo(
    () => new Map(activity?.map((entry) => [entry.accessoryId, entry])),
    [activity],
  );
  const { groups, hidden } = useMemo(
    () => ({
      groups: splitByType(room.accessories.filter(({ id }) => !settings[id]?.hidden)),
      hidden: room.accessories.filter(({ id }) => settings[id]?.hidden),
    }),
    [room, settings],
  );

  const shared = { room, latest };
  const [first, ...rest] = groups.map(({ type, members }) => (
    <RoomDevicesGroup {...shared} key={type} title={t(`common.type.${type}`)} members={members} />
  ));
  return (
    <>
      {first}
      <Later>
        {rest}
        {hidden.length > 0 && !showsHidden && (
          <Button
            testID="show-hidden"
            variant="text"
            icon="eye-off-outline"
            label={t('rooms.finding.hidden', { count: hidden.length })}
            onPress={() => setShowsHidden(true)}
          />
        )}
        {hidden.length > 0 && showsHidden && (
          <RoomDevicesGroup {...shared} title={t('rooms.hidden')} members={hidden} />
        )}
        {activity && <RoomDevicesActivity room={room} activity={activity} />}
      </Later>
    </>
  );
}
