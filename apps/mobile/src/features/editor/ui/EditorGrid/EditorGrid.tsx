import { useRef, useState } from 'react';
import { View } from 'react-native';

import { getPlan, nameOutline, redoStep, undoStep } from '@/domain/editor/editorState';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import { DEFAULT_ROOM_HEIGHT_M } from '@/domain/plan/plan.schema';
import { guessRoomUse } from '@/domain/plan/roomName';
import { newId } from '@/hooks/newId';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { PlanCanvas } from '@/ui/PlanCanvas';
import type { ViewportHandle } from '@/ui/Viewport';

import { useCanvasTools } from '../../lib/useCanvasTools';
import { useEditor, useEditorState } from '../../lib/useEditor';
import { useFocus } from '../../lib/useFocus';
import { styles, TOP_BAR_HEIGHT } from '../editor.styles';
import { FloorSheet } from '../FloorSheet';
import { Marks } from '../Marks';
import { RoomSheet, type RoomNaming } from '../RoomSheet';

export function EditorGrid() {
  const { t, floorName } = useFormat();
  const { act } = useEditor();
  const state = useEditorState();
  const { level, history, sketch, problem, unnamed } = state;
  const plan = getPlan(state);
  const viewport = useRef<ViewportHandle>(null);
  const [isFloorSheetOpen, setIsFloorSheetOpen] = useState(false);
  const opaque = { backgroundColor: usePalette().surface };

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
        {...useCanvasTools()}
      >
        {(frame) => <Marks frame={frame} />}
      </PlanCanvas>
      <View style={styles.overlay}>
        <View style={styles.topBar}>
          <Button
            testID="editor-floors"
            icon="layers-outline"
            label={floorName(plan.floors.find((floor) => floor.level === level)!)}
            onPress={() => setIsFloorSheetOpen(true)}
            style={[styles.floorButton, opaque]}
          />
          <IconButton
            testID="editor-undo"
            icon="undo"
            variant="outlined"
            label={t('editor.undo')}
            disabled={history.past.length + sketch.length === 0}
            onPress={() => act(undoStep)}
          />
          <IconButton
            testID="editor-redo"
            icon="redo"
            variant="outlined"
            label={t('editor.redo')}
            disabled={history.future.length === 0}
            onPress={() => act(redoStep)}
          />
        </View>
        {problem && (
          <View style={styles.untouchable}>
            <Banner
              testID="editor-problem"
              icon="alert-circle-outline"
              tint="warning"
              text={t(`editor.problem.${problem}`)}
            />
          </View>
        )}
      </View>
      {unnamed && (
        <RoomSheet onSubmit={addRoom} onClose={() => act((now) => ({ ...now, unnamed: null }))} />
      )}
      {isFloorSheetOpen && <FloorSheet onClose={() => setIsFloorSheetOpen(false)} />}
    </>
  );
}
