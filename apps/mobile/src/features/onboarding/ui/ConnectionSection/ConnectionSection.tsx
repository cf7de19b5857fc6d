import { router } from 'expo-router';
import { useState } from 'react';

import { removeHubToken } from '@/hooks/hubToken';
import { useFormat } from '@/hooks/useFormat';
import { useHome } from '@/hooks/useHome';
import { useServices } from '@/hooks/useServices';
import { useLink } from '@/hooks/useSession';
import { selectHome, type KnownHub } from '@/store/connectionStore';
import { ask } from '@/store/promptStore';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';

import { useSelectedHub } from '../../lib/useSelectedHub';
import { useSignIn } from '../../lib/useSignIn';
import { HubForm } from '../HubForm';

function leave() {
  // The next home should open on its map, not on this screen.
  router.navigate('/');
  setTimeout(() => void selectHome(null));
}

function EditSheet({ hub, onClose }: { hub: KnownHub; onClose(): void }) {
  const { t } = useFormat();
  return (
    <Sheet title={t('onboarding.connection.edit')} onClose={onClose}>
      <HubForm signIn={useSignIn(hub)} />
    </Sheet>
  );
}

export function ConnectionSection() {
  const { t } = useFormat();
  const { secrets } = useServices();
  const { name } = useHome();
  const link = useLink();
  const hub = useSelectedHub();
  const [isEditing, setIsEditing] = useState(false);

  async function signOut(own: KnownHub) {
    const answer = await ask({
      title: t('onboarding.connection.signOutTitle', { name: own.name }),
      message: t('onboarding.connection.signOutMessage'),
      confirmLabel: t('onboarding.connection.signOut'),
    });
    if (!answer) return;
    await removeHubToken(secrets, own);
    leave();
  }

  return (
    <Section title={t('onboarding.connection.title')}>
      <Card>
        <Row
          title={name || hub?.name || t('shell.demo')}
          caption={
            hub
              ? `${t(`onboarding.connection.link.${link}`)} · ${hub.localUrl}`
              : t('onboarding.connection.demo')
          }
          leading={<Icon name={hub ? 'home-assistant' : 'home-outline'} tone="accent" />}
        />
        {hub && (
          <Button
            testID="hub-edit"
            label={t('onboarding.connection.edit')}
            onPress={() => setIsEditing(true)}
          />
        )}
        <Button testID="home-switch" label={t('onboarding.connection.switch')} onPress={leave} />
        {hub && (
          <Button
            testID="hub-sign-out"
            isDanger
            label={t('onboarding.connection.signOut')}
            onPress={() => void signOut(hub)}
          />
        )}
      </Card>
      {hub && isEditing && <EditSheet hub={hub} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
