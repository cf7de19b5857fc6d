import { useRef } from 'react';

import { getPlan, nameOutline } from '@/domain/editor/editorState';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { DEFAULT_ROOM_HEIGHT_M } from '@/domain/plan/plan.schema';
import { guessRoomUse } from '@/domain/plan/roomName';
import { newId } from '@/hooks/newId';
import { PlanCanvas } from '@/ui/PlanCanvas';
import type { ViewportHandle } from '@/ui/Viewport';

import { useCanvasTools } from '../../lib/useCanvasTools';
import { useEditor, useEditorState } from '../../lib/useEditor';
import { useFocus } from '../../lib/useFocus';
import { TOP_BAR_HEIGHT } from '../editor.styles';
import { Marks } from '../Marks';
import { RoomSheet, type RoomNaming } from '../RoomSheet';
import { EditorGridBar } from './-Bar';

export function EditorGrid() {
  const { act } = useEditor();
  const state = useEditorState();
  const { level, unnamed } = state;
  const plan = getPlan(state);
  const viewport = useRef<ViewportHandle>(null);

  function addRoom(naming: RoomNaming) {
    const kind = guessRoomUse(naming.name) === 'outdoor' ? 'outdoor' : 'indoor';
    act((now) =>
      nameOutline(now, { id: newId(), ...naming, heightM: DEFAULT_ROOM_HEIGHT_M, kind }),
    );
  }

  return (
    <>
      <PlanCanvas
        testID="editor-grid"
        viewport={viewport}
        floor={deriveFloor(plan, level)}
        below={deriveFloor(plan, level - 1)}
        gridSize={plan.gridSize}
        focus={useFocus(plan, level)}
        insetTop={TOP_BAR_HEIGHT}
        overlay={<EditorGridBar />}
        {...useCanvasTools()}
      >
        {(frame) => <Marks frame={frame} />}
      </PlanCanvas>
      {unnamed && (
        <RoomSheet onSubmit={addRoom} onClose={() => act((now) => ({ ...now, unnamed: null }))} />
      )}
    </>
  );
}
