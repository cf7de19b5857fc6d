import { View } from 'react-native';

import { chooseTool, finishOutline, getPlan, select } from '@/domain/editor/editorState';
import { FURNITURE_KINDS } from '@/domain/plan/plan.schema';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';

import { useEditor, useEditorState } from '../../lib/useEditor';
import { useSave } from '../../lib/useLeaving';
import { styles } from '../editor.styles';
import { ImportButton } from '../ImportButton';

/** How the tool in use works, and its choices. */
export function ToolPanel() {
  const { t } = useFormat();
  const { act } = useEditor();
  const state = useEditorState();
  const { saveAndPlace } = useSave();
  const { tool, sketch, level } = state;
  const rooms = getPlan(state).rooms.filter((room) => room.floorLevel === level);
  return (
    <>
      <Text tone="muted">{t(`editor.hint.${tool}`)}</Text>
      {sketch.length > 0 && (
        <View style={styles.wrap}>
          {tool === 'polygon' && (
            <Button
              testID="editor-finish"
              variant="filled"
              label={t('editor.finish')}
              onPress={() => act((now) => finishOutline(now, now.sketch))}
            />
          )}
          <Button
            label={t('editor.startOver')}
            onPress={() => act((now) => chooseTool(now, tool))}
          />
        </View>
      )}
      {tool === 'furniture' && (
        <Segmented
          label={t('editor.tool.furniture')}
          options={FURNITURE_KINDS.map((value) => ({
            value,
            label: t(`editor.furniture.${value}`),
          }))}
          value={state.furnitureKind}
          onChange={(furnitureKind) => act((now) => ({ ...now, furnitureKind }))}
        />
      )}
      {tool === 'select' && rooms.length > 0 && (
        <Segmented
          label={t('editor.room.list')}
          options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
          value={undefined}
          onChange={(id) => act((now) => select(now, { part: 'rooms', id }))}
        />
      )}
      {tool === 'select' && (
        <>
          <Button
            testID="editor-place"
            icon="map-marker-outline"
            label={t(state.history.past.length > 0 ? 'editor.saveAndPlace' : 'placement.title')}
            onPress={saveAndPlace}
          />
          <ImportButton />
        </>
      )}
    </>
  );
}
