import { useState } from 'react';
import { View } from 'react-native';

import { chooseFloor, commit, getPlan } from '@/domain/editor/editorState';
import { addFloor, removeFloor, renameFloor } from '@/domain/editor/floorEdits';
import { fitName, MAX_NAME_LENGTH } from '@/domain/plan/roomName';
import { FLOOR_LEVELS } from '@/domain/plan/validateRoom';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Segmented } from '@/ui/Segmented';
import { Sheet } from '@/ui/Sheet';

import { useEditor, useEditorState } from '../../lib/useEditor';
import { styles } from '../editor.styles';
import { AngleMeasure } from '../Measure';

/** Switches, adds, names and deletes floors, and sets north. */
export function FloorSheet({ onClose }: { onClose(): void }) {
  const { t, floorName } = useFormat();
  const { act, edit } = useEditor();
  const state = useEditorState();
  const { floors, northDeg } = getPlan(state);
  const { level } = state;
  const savedName = floors.find((floor) => floor.level === level)?.name ?? null;
  const [name, setName] = useState(savedName ?? '');

  function close() {
    const typed = fitName(name) || null;
    if (typed !== savedName) edit((plan) => renameFloor(plan, level, typed));
    onClose();
  }

  function goTo(next: number) {
    close();
    act((now) => chooseFloor(commit(now, addFloor(getPlan(now), next)), next));
  }

  function remove() {
    edit((plan) => removeFloor(plan, level));
    onClose();
  }

  return (
    <Sheet title={t('editor.floors.title')} onClose={close}>
      <Segmented
        label={t('editor.floors.title')}
        options={floors.map((floor) => ({ value: floor.level, label: floorName(floor) }))}
        value={level}
        onChange={goTo}
      />
      <View style={styles.wrap}>
        {([1, -1] as const).map((way) => {
          let next = level + way;
          while (floors.some((floor) => floor.level === next)) next += way;
          return (
            <Button
              key={way}
              icon={way > 0 ? 'arrow-up' : 'arrow-down'}
              label={t(way > 0 ? 'editor.floors.above' : 'editor.floors.below')}
              disabled={next < FLOOR_LEVELS.min || next > FLOOR_LEVELS.max}
              onPress={() => goTo(next)}
              style={styles.grow}
            />
          );
        })}
      </View>
      <Field
        label={t('editor.floors.name')}
        placeholder={floorName({ level, name: null })}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={close}
      />
      <AngleMeasure
        label={t('editor.floors.north')}
        value={northDeg}
        onChange={(degrees) => edit((plan) => ({ ...plan, northDeg: degrees }))}
      />
      {floors.length > 1 && <Button isDanger label={t('editor.floors.remove')} onPress={remove} />}
    </Sheet>
  );
}
