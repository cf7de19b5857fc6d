import { useState } from 'react';

import { removeSelected } from '@/domain/editor/editorState';
import { reshapeRoom, stretchOutline, updateRoom } from '@/domain/editor/roomEdits';
import { boundsOf } from '@/domain/geometry/bounds';
import { polygonArea } from '@/domain/geometry/polygon';
import type { Room } from '@/domain/plan/plan.schema';
import { ROOM_HEIGHT_M } from '@/domain/plan/validateRoom';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { ToggleRow } from '@/ui/ToggleRow';

import { useEditor, useEditorState } from '../../lib/useEditor';
import { Measure } from '../Measure';
import { PanelHeading } from '../PanelHeading';
import { RoomSheet } from '../RoomSheet';

const SIDE_M = { min: 0.5, max: 500 };

export function RoomPanel({ room }: { room: Room }) {
  const { t, number } = useFormat();
  const { act, edit } = useEditor();
  const hasCorner = useEditorState().selection?.corner !== undefined;
  const [isNaming, setIsNaming] = useState(false);
  const box = boundsOf(room.polygon);

  const update = (change: Partial<Room>) => edit((plan) => updateRoom(plan, room.id, change));
  const stretch = (size: { width?: number; height?: number }) =>
    edit((plan) => reshapeRoom(plan, room, stretchOutline(room.polygon, size)));

  return (
    <>
      <PanelHeading
        title={room.name}
        caption={t('editor.squareMetres', { value: number(polygonArea(room.polygon), 1) })}
      >
        <IconButton
          testID="editor-rename"
          icon="pencil-outline"
          variant="outlined"
          label={t('editor.room.edit')}
          onPress={() => setIsNaming(true)}
        />
      </PanelHeading>
      {hasCorner ? (
        <Button
          testID="editor-remove-corner"
          label={t('editor.room.removeCorner')}
          onPress={() => act(removeSelected)}
        />
      ) : (
        <Text variant="caption" tone="muted">
          {t('editor.hint.room')}
        </Text>
      )}
      <Measure
        label={t('editor.width')}
        value={box.width}
        {...SIDE_M}
        onChange={(width) => stretch({ width })}
      />
      <Measure
        label={t('editor.depth')}
        value={box.height}
        {...SIDE_M}
        onChange={(height) => stretch({ height })}
      />
      {room.kind === 'indoor' && (
        <Measure
          label={t('editor.room.height')}
          value={room.heightM}
          {...ROOM_HEIGHT_M}
          onChange={(heightM) => update({ heightM })}
        />
      )}
      {room.kind !== 'tray' && (
        <ToggleRow
          label={t('editor.room.outdoors')}
          value={room.kind === 'outdoor'}
          onChange={(isOutdoors) => update({ kind: isOutdoors ? 'outdoor' : 'indoor' })}
        />
      )}
      {isNaming && (
        <RoomSheet
          room={room}
          onSubmit={(naming) => {
            update(naming);
            setIsNaming(false);
          }}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
