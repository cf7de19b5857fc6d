import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { ToggleRow } from '@/ui/ToggleRow';

import { useAiForm } from '../../lib/useAiForm';

export function AiForm({ onSaved }: { onSaved(): void }) {
  const { t } = useFormat();
  const { hasKeychain } = useServices().secrets;
  const { bind, keepsKey, remember, setRemember, save } = useAiForm(onSaved);
  const key = bind('key');
  return (
    <>
      <Field {...bind('address')} inputMode="url" hint={t('assistant.form.addressHint')} />
      <Field {...bind('model')} />
      <Field
        {...key}
        secureTextEntry
        autoComplete="off"
        hint={t(keepsKey ? 'assistant.form.keyKept' : 'assistant.form.keyHint')}
      />
      {!hasKeychain && (!keepsKey || key.value !== '') && (
        <ToggleRow
          testID="ai-remember"
          label={t('onboarding.hub.remember')}
          value={remember}
          onChange={setRemember}
          caption={t('assistant.form.rememberHint')}
        />
      )}
      <Button
        testID="ai-save"
        variant="filled"
        label={t('common.save')}
        onPress={() => void save()}
      />
    </>
  );
}
