import type { Metric } from '@/domain/accessory/accessory.typings';
import { hasComfortBand } from '@/domain/rooms/findings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { SensorHistory } from '@/features/history';
import { useFormat } from '@/hooks/useFormat';
import { useHomeSettingsStore } from '@/store/homeSettingsStore';
import { Sheet } from '@/ui/Sheet';

import { ReadingSheetBand } from './-Band';
import { ReadingSheetSensors } from './-Sensors';

interface ReadingSheetProps {
  /** Whose reading it is. */
  room: HomeRoom;
  /** What is measured. */
  metric: Metric;
  /** The accessory that speaks for the room, if any does. */
  accessoryId: string | undefined;
  /** By any way of closing. */
  onClose(): void;
}

/** A reading's full chart, the sensor behind it, and for temperature the room's comfort band. */
export function ReadingSheet({ room, metric, accessoryId, onClose }: ReadingSheetProps) {
  const { t } = useFormat();
  const band = useHomeSettingsStore((state) => state.rooms[room.key]?.band);
  const isRated = hasComfortBand(room);
  return (
    <Sheet
      testID="reading-sheet"
      title={t(`comfort.metric.${metric}`)}
      caption={room.name}
      onClose={onClose}
    >
      {accessoryId !== undefined && (
        <SensorHistory accessoryId={accessoryId} metric={metric} band={isRated ? band : null} />
      )}
      <ReadingSheetSensors room={room} metric={metric} speakerId={accessoryId} />
      {metric === 'temp' && isRated && <ReadingSheetBand roomKey={room.key} band={band} />}
    </Sheet>
  );
}
