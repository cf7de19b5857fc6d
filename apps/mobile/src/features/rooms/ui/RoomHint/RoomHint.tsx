import { findWastedClimate } from '@/domain/rooms/findings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { useAccessories } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { useCommands } from '@/hooks/useSession';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

/** Shows while a room is heated or cooled beside an open window. */
export function RoomHint({ room }: { room: HomeRoom }) {
  const { t } = useFormat();
  const commands = useCommands();
  const waste = useAccessories(room.accessoryIds, findWastedClimate);
  if (!waste) return null;

  const { thermostatId: accessoryId, activity, canStop } = waste;
  const stop = () =>
    void commands.sendAll([{ accessoryId, state: { mode: 'off' } }], {
      describe: (count) => t('commands.turnedOff', { count }),
    });
  return (
    <Banner
      testID="room-hint"
      tint="warning"
      icon="window-open-variant"
      text={t(`rooms.waste.${activity}`)}
    >
      {canStop && <Button label={t('rooms.waste.stop')} onPress={stop} />}
    </Banner>
  );
}
