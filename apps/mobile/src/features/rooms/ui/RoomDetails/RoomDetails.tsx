export function RoomDetails(_props: {
  roomKey: string;
  origin: 'map' | 'rooms' | '3d';
  onStep(roomKey: string): void;
  onClose(): void;
}) {
  return null;
}
