import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/routines/rule.schema';
import { useFormat } from '@/hooks/useFormat';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Screen } from '@/ui/Screen';

import type { RoutineEditor } from '../../lib/useRoutineEditor';
import { FormProblem } from '../FormProblem';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { styles } from './EditorScreen.styles';

interface EditorScreenProps {
  /** Its heading. */
  title: string;
  /** Holds the draft. */
  editor: RoutineEditor;
  /** Called only for a draft that passes its check. */
  onSave(): void;
  /** Left out for something new. */
  onDelete?(): void;
  /** Beside the heading. */
  action?: ReactNode;
  /** The fields after the name. */
  children: ReactNode;
}

export function EditorScreen({
  title,
  editor,
  onSave,
  onDelete,
  action,
  children,
}: EditorScreenProps) {
  const { t } = useFormat();
  const { draft, phase, wrongFields } = editor;
  const isNameWrong = wrongFields.includes('name');
  return (
    <Screen
      testID="routine-editor"
      title={title}
      action={action}
      onBack={() => void editor.leave()}
    >
      <ReadOnlyNotice />
      <Field
        testID="routine-name"
        label={t('scenes.editor.name')}
        value={draft.name}
        error={isNameWrong ? t('scenes.editor.badName', { max: MAX_NAME_LENGTH }) : null}
        returnKeyType="done"
        onChangeText={(name) => editor.edit({ name })}
      />
      {children}
      <View style={styles.buttons}>
        {wrongFields.length > 0 && <FormProblem text={t('automations.editor.incomplete')} />}
        <Button
          testID="routine-save"
          variant="filled"
          label={t('common.save')}
          isBusy={phase === 'saving'}
          onPress={() => editor.check() && onSave()}
        />
        {onDelete && (
          <Button
            testID="routine-delete"
            variant="text"
            isDanger
            label={t('common.delete')}
            isBusy={phase === 'deleting'}
            onPress={onDelete}
          />
        )}
      </View>
    </Screen>
  );
}
