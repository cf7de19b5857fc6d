import { useState } from 'react';

import { useAiKey } from '@/hooks/useAiClient';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useAiStore } from '@/store/aiStore';
import { ask } from '@/store/promptStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Toggle } from '@/ui/Toggle';
import { ToggleRow } from '@/ui/ToggleRow';

import { AiForm } from '../AiForm';

export function AiSection() {
  const { t } = useFormat();
  const { demo } = useSession();
  const { secrets } = useServices();
  const { provider, model, keyRef, enabled, usesStandIn } = useAiStore();
  const key = useAiKey();
  const [isEditing, setIsEditing] = useState(false);

  async function remove() {
    const answer = await ask({
      title: t('assistant.form.removeTitle'),
      message: t('assistant.form.removeMessage'),
      confirmLabel: t('assistant.form.remove'),
    });
    if (!answer) return;
    if (keyRef !== null) await secrets.remove(keyRef);
    await useAiStore.save({ provider: '', model: '', keyRef: null, enabled: false });
  }

  return (
    <Section title={t('assistant.title')} caption={t('assistant.form.caption')}>
      <Card>
        {(key === null || isEditing) && (
          <AiForm key={provider} onSaved={() => setIsEditing(false)} />
        )}
        {isEditing && (
          <Button variant="text" label={t('common.cancel')} onPress={() => setIsEditing(false)} />
        )}
        {!!key && !isEditing && (
          <>
            <Row
              title={model}
              caption={provider}
              trailing={
                <Toggle
                  testID="ai-enabled"
                  label={t('assistant.form.enabled')}
                  value={enabled && !(demo && usesStandIn)}
                  onChange={(isOn) => void useAiStore.save({ enabled: isOn, usesStandIn: false })}
                />
              }
            />
            <Button
              testID="ai-edit"
              label={t('assistant.form.edit')}
              onPress={() => setIsEditing(true)}
            />
            <Button
              testID="ai-remove"
              isDanger
              label={t('assistant.form.remove')}
              onPress={() => void remove()}
            />
          </>
        )}
        {demo && (
          <ToggleRow
            testID="ai-stand-in"
            label={t('assistant.form.standIn')}
            value={usesStandIn}
            onChange={(isOn) => void useAiStore.save({ usesStandIn: isOn })}
            caption={t('assistant.form.standInHint')}
          />
        )}
      </Card>
    </Section>
  );
}
