import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { listenForBack } from '@/hooks/backListener';
import type { KnownHub } from '@/store/connectionStore';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useSignIn } from '../../lib/useSignIn';
import { HubForm } from '../HubForm';
import { PermissionCard } from '../PermissionCard';

interface SignInFlowProps {
  /** A hub whose token has to be entered again. */
  known?: KnownHub;
  /** Back to the first screen. */
  onLeave(): void;
}

/** The address and token, then the refusal or the choice of home. */
export function SignInFlow({ known, onLeave }: SignInFlowProps) {
  const { t } = useTranslation();
  const signIn = useSignIn(known);
  const { grant, isBlocked, pick, returnToForm } = signIn;
  const stepBack = useEffectEvent(() => (grant || isBlocked ? returnToForm() : onLeave()));
  useEffect(() => listenForBack(() => stepBack()), []);

  if (isBlocked) return <PermissionCard source="hub" onMend={returnToForm} onLeave={onLeave} />;
  if (!grant) {
    return (
      <Screen title={t('onboarding.hub.title')} onBack={onLeave}>
        <Text tone="muted">{t('onboarding.hub.why')}</Text>
        <HubForm signIn={signIn} />
      </Screen>
    );
  }
  return (
    <Screen title={t('onboarding.pickHome')} onBack={returnToForm}>
      {grant.homes.map((home) => (
        <Card key={home.id}>
          <Row
            testID="home-choice"
            title={home.name}
            caption={grant.hub.localUrl}
            leading={<Icon name="home-outline" tone="accent" />}
            onPress={() => void pick(grant, home)}
          />
        </Card>
      ))}
    </Screen>
  );
}
