import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAiClient } from '@/hooks/useAiClient';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useAiStore } from '@/store/aiStore';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';

/** Shows its children while the assistant can be asked, and otherwise says why it cannot. */
export function AssistantGate({ children }: { children: ReactNode }) {
  const { t } = useFormat();
  const { demo } = useSession();
  const isOnline = useIsOnline();
  if (useAiClient() === null) {
    return (
      <Banner
        testID="ai-setup"
        icon="creation"
        tint="accent"
        text={t('assistant.setup.title')}
        detail={t('assistant.setup.message')}
      >
        <Button
          testID="ai-open-settings"
          label={t('assistant.setup.open')}
          onPress={() => router.navigate('/settings')}
        />
        {demo && (
          <Button
            testID="ai-try-stand-in"
            label={t('assistant.setup.tryStandIn')}
            onPress={() => void useAiStore.save({ usesStandIn: true })}
          />
        )}
      </Banner>
    );
  }
  if (isOnline) return children;
  return (
    <Banner testID="ai-offline" icon="wifi-off" tint="warning" text={t('assistant.offline')} />
  );
}
