import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Toggle } from '@/ui/Toggle';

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
        <Row
          title={t('onboarding.hub.remember')}
          caption={t('assistant.form.rememberHint')}
          trailing={
            <Toggle
              testID="ai-remember"
              label={t('onboarding.hub.remember')}
              value={remember}
              onChange={setRemember}
            />
          }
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
