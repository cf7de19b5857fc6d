import type { RoomReading } from '@/domain/comfort/roomClimate';

export interface ShownReading extends RoomReading {
  /** Absent while it is steady, or too little is known. */
  trend?: 'rising' | 'falling';
}

/** By the id of the drawn room. Absent where there is no data. */
export type RoomReadings = Readonly<Record<string, ShownReading | undefined>>;
