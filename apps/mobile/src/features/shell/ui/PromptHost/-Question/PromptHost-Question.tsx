import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenQuestion } from '@/store/promptStore';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';

import { styles } from '../PromptHost.styles';

export function PromptHostQuestion(question: OpenQuestion) {
  const { title, message, confirmLabel, codeFormat, answer } = question;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  // An empty code is sent as none, since a hub may hold a default one.
  const confirm = () => answer({ code: code.trim() || undefined });

  return (
    <Dialog title={title} message={message} onDismiss={() => answer(null)}>
      {codeFormat && (
        <Field
          testID="dialog-code"
          label={t('common.code')}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={confirm}
          inputMode={codeFormat === 'number' ? 'numeric' : 'text'}
          secureTextEntry
          autoFocus
          autoComplete="one-time-code"
        />
      )}
      <View style={styles.buttons}>
        <Button
          testID="dialog-cancel"
          label={t('common.cancel')}
          onPress={() => answer(null)}
          style={styles.button}
        />
        <Button
          testID="dialog-confirm"
          variant="filled"
          label={confirmLabel}
          onPress={confirm}
          style={styles.button}
        />
      </View>
    </Dialog>
  );
}
