import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { ToggleRow } from '@/ui/ToggleRow';

import type { SignInProblem } from '../../lib/signIn';
import type { SignIn } from '../../lib/useSignIn';
import { SystemSettingsButton } from '../SystemSettingsButton';

export function HubForm({ signIn }: { signIn: SignIn }) {
  const { t } = useTranslation();
  const { hasKeychain } = useServices().secrets;
  const { form, problem, isBusy, edit, connect } = signIn;

  const bind = (field: SignInProblem['field']) =>
    ({
      testID: `hub-${field}`,
      label: t(`onboarding.hub.${field}`),
      hint: t(`onboarding.hub.${field}Hint`),
      error: problem?.field === field ? t(`onboarding.problem.${problem.cause}`) : null,
      value: form[field],
      onChangeText: (text: string) => edit({ [field]: text }),
      onSubmitEditing: () => void connect(),
      autoCapitalize: 'none',
      autoCorrect: false,
      autoComplete: 'off',
    }) as const;

  return (
    <>
      <Field {...bind('address')} inputMode="url" placeholder="homeassistant.local:8123" />
      <Field {...bind('token')} secureTextEntry />
      <Field {...bind('remote')} inputMode="url" />
      {!hasKeychain && (
        <ToggleRow
          testID="hub-remember"
          label={t('onboarding.hub.remember')}
          caption={t('onboarding.hub.rememberHint')}
          value={form.remember}
          onChange={(remember) => edit({ remember })}
        />
      )}
      <Button
        testID="hub-connect"
        variant="filled"
        label={t('onboarding.hub.connect')}
        isBusy={isBusy}
        onPress={() => void connect()}
      />
      {/* A refused local-network prompt looks just like a hub that does not answer. */}
      {problem?.cause === 'unreachable' && <SystemSettingsButton />}
    </>
  );
}
