import { useState } from 'react';
import { View } from 'react-native';

import { getPlan, redoStep, undoStep } from '@/domain/editor/editorState';
import { useFormat } from '@/hooks/useFormat';
import { usePalette } from '@/theme';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';

import { useEditor, useEditorState } from '../../../lib/useEditor';
import { styles } from '../../editor.styles';
import { FloorSheet } from '../../FloorSheet';

/** The floor, undo and redo, and why the last step was not taken. */
export function EditorGridBar() {
  const { t, floorName } = useFormat();
  const { act } = useEditor();
  const state = useEditorState();
  const { level, history, sketch, problem } = state;
  const plan = getPlan(state);
  const [isFloorSheetOpen, setIsFloorSheetOpen] = useState(false);
  const opaque = { backgroundColor: usePalette().surface };
  return (
    <>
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
      {isFloorSheetOpen && <FloorSheet onClose={() => setIsFloorSheetOpen(false)} />}
    </>
  );
}
