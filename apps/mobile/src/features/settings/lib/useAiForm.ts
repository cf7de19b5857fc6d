import { useState } from 'react';

import { parseAiAddress } from '@/domain/assistant/aiAddress';
import { isPlainPublic } from '@/domain/platform/hubAddress';
import { newId } from '@/hooks/newId';
import { useAiKey } from '@/hooks/useAiClient';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useAiStore } from '@/store/aiStore';
import { ask, showToast } from '@/store/promptStore';

type FieldName = 'address' | 'model' | 'key';

/** All that an HTTP header can carry. */
const KEY_CHARACTERS = /^[\x21-\x7e]*$/;

export function useAiForm(onSaved: () => void) {
  const { t } = useFormat();
  const { secrets } = useServices();
  const saved = useAiStore();
  const hasKey = !!useAiKey();
  const [form, setForm] = useState({ address: saved.provider, model: saved.model, key: '' });
  const [remember, setRemember] = useState(false);
  const [errors, setErrors] = useState<Partial<Record<FieldName, string>>>({});

  const parsed = parseAiAddress(form.address);
  const keepsKey = hasKey && 'url' in parsed && parsed.url === saved.provider;

  async function save() {
    const model = form.model.trim();
    const key = form.key.replace(/\s/g, '');
    const found: typeof errors = {};
    if ('problem' in parsed) found.address = t(`assistant.form.problem.${parsed.problem}`);
    if (model === '') found.model = t('assistant.form.problem.model');
    if (key === '' && !keepsKey) {
      found.key = t(hasKey ? 'assistant.form.problem.keyAgain' : 'assistant.form.problem.key');
    }
    if (!KEY_CHARACTERS.test(key)) found.key = t('assistant.form.problem.keyCharacters');
    setErrors(found);
    if ('problem' in parsed || Object.keys(found).length > 0) return;

    if (!keepsKey && isPlainPublic(parsed.url)) {
      const answer = await ask({
        title: t('assistant.form.plain.title'),
        message: t('assistant.form.plain.message', { address: parsed.url }),
        confirmLabel: t('assistant.form.plain.confirm'),
      });
      if (!answer) return;
    }
    let { keyRef } = saved;
    try {
      if (key !== '') {
        keyRef = `ai.${newId()}`;
        await secrets.write(keyRef, parsed.url, key, remember);
        if (saved.keyRef !== null) await secrets.remove(saved.keyRef);
      }
    } catch {
      return setErrors({ key: t('assistant.form.problem.keychain') });
    }
    const config = { provider: parsed.url, model, keyRef, enabled: true, usesStandIn: false };
    if (await useAiStore.save(config)) showToast({ text: t('assistant.form.saved') });
    onSaved();
  }

  const bind = (name: FieldName) => ({
    testID: `ai-${name}`,
    label: t(`assistant.form.${name}`),
    value: form[name],
    error: errors[name],
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    onSubmitEditing: () => void save(),
    onChangeText(text: string) {
      setForm((before) => ({ ...before, [name]: text }));
      setErrors((before) => ({ ...before, [name]: undefined }));
    },
  });
  return { bind, keepsKey, remember, setRemember, save };
}
