import { ConnectionSection } from '@/features/onboarding';
import { CalendarSection, LocationSection } from '@/features/whereabouts';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { Screen } from '@/ui/Screen';

import { DemoSection } from '../DemoSection';
import { LanguageSection } from '../LanguageSection';

export function SettingsScreen() {
  const { t } = useFormat();
  const { demo } = useSession();
  return (
    <Screen title={t('settings.title')} testID="settings">
      <ConnectionSection />
      <LanguageSection />
      <CalendarSection />
      <LocationSection />
      {demo && <DemoSection demo={demo} />}
    </Screen>
  );
}
