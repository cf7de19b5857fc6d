import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { AccessoryAction } from '@/domain/accessory/accessory.typings';
import type { HomeRoom } from '@/domain/rooms/homeRooms';
import { captureRoom } from '@/domain/rooms/roomActions';
import { useBulkContext } from '@/hooks/useBulkContext';
import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/promptStore';
import { Button } from '@/ui/Button';

import { SaveSceneSheet } from '../SaveSceneSheet';

/** Absent for a user who may not write scenes, and in a room that only has sensors. */
export function SaveSceneButton({ room, style }: { room: HomeRoom; style: StyleProp<ViewStyle> }) {
  const { t } = useFormat();
  const { canAdminister } = useHome();
  const { live } = useSession();
  const context = useBulkContext();
  const [actions, setActions] = useState<AccessoryAction[] | null>(null);
  // Kept here, so that closing the sheet by mistake loses nothing.
  const [name, setName] = useState('');
  if (!canAdminister || room.accessories.every(({ type }) => type === 'sensor')) return null;

  function open() {
    const captured = captureRoom(live.getAll(room.accessoryIds), context);
    if (captured.length > 0) setActions(captured);
    else showToast({ text: t('rooms.scene.nothing'), isProblem: true });
  }

  return (
    <>
      <Button
        testID="save-room-scene"
        icon="plus"
        label={t('rooms.scene.title')}
        onPress={open}
        style={style}
      />
      {actions && (
        <SaveSceneSheet
          roomName={room.name}
          actions={actions}
          name={name}
          onNameChange={setName}
          onClose={() => setActions(null)}
        />
      )}
    </>
  );
}
