export interface RoomDetailsProps {
  /** Nothing shows for a room that is gone. */
  roomKey: string;
  /** The screen that hosts it, to which it offers no link. */
  origin: 'map' | 'rooms' | '3d';
  /** The user asked for the room before or after. */
  onStep(roomKey: string): void;
  /** The user pressed its cross. */
  onClose(): void;
}
