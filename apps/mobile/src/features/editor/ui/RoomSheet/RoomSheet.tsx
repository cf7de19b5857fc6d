import { useState } from 'react';

import { getPlan } from '@/domain/editor/editorState';
import type { Room } from '@/domain/plan/plan.schema';
import { fitName } from '@/domain/plan/roomName';
import { findNameProblem } from '@/domain/plan/validateRoom';
import { foldText } from '@/domain/text/foldText';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { useEditorState } from '../../lib/useEditor';

export type RoomNaming = Pick<Room, 'name' | 'platformRoomId'>;

interface RoomSheetProps {
  /** Absent for a room that was just drawn. */
  room?: Room;
  /** Called only with a valid name. */
  onSubmit(naming: RoomNaming): void;
  /** Without submitting. */
  onClose(): void;
}

/** Names a room, and links it to one of the platform's that is not drawn yet. */
export function RoomSheet({ room, onSubmit, onClose }: RoomSheetProps) {
  const { t } = useFormat();
  const { rooms } = getPlan(useEditorState());
  const taken = new Set(rooms.flatMap((other) => (other === room ? [] : other.platformRoomId)));
  const free = useDirectory().rooms.filter(({ id }) => !taken.has(id) && room?.kind !== 'tray');

  const [name, setName] = useState(room?.name ?? '');
  const [wasTried, setWasTried] = useState(false);
  // Until the user chooses, the link follows the name.
  const [chosenId, setChosenId] = useState<string | null | undefined>(
    room?.platformRoomId ?? undefined,
  );
  const namesake = free.find((other) => foldText(other.name) === foldText(name));
  const platformRoomId = chosenId === undefined ? (namesake?.id ?? null) : chosenId;
  const problem = findNameProblem(name);

  function choose(id: string | null) {
    setChosenId(id);
    const chosen = free.find((other) => other.id === id);
    if (chosen && (namesake || problem === 'nameEmpty')) setName(fitName(chosen.name));
  }

  function submit() {
    setWasTried(true);
    if (!problem) onSubmit({ name: fitName(name), platformRoomId });
  }

  return (
    <Sheet title={t(room ? 'editor.room.edit' : 'editor.room.new')} onClose={onClose}>
      <Field
        testID="room-name"
        label={t('editor.room.name')}
        value={name}
        error={wasTried && problem ? t(`editor.problem.${problem}`) : null}
        autoFocus={free.length === 0}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Button
        testID="room-confirm"
        variant="filled"
        label={t(room ? 'common.done' : 'editor.room.add')}
        onPress={submit}
      />
      {free.length > 0 && (
        <>
          <Text variant="label">{t('editor.room.link')}</Text>
          <Segmented<string | null>
            label={t('editor.room.link')}
            options={[
              ...free.map(({ id, name: label }) => ({ value: id, label })),
              { value: null, label: t('editor.room.noLink') },
            ]}
            value={platformRoomId}
            onChange={choose}
          />
        </>
      )}
    </Sheet>
  );
}
