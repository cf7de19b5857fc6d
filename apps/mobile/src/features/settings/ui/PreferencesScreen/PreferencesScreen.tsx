import { ConnectionSection } from '@/features/onboarding';
import { PlanFileSection } from '@/features/planFile';
import { CalendarSection, LocationSection } from '@/features/whereabouts';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import { Later } from '@/ui/Later';
import { Screen } from '@/ui/Screen';

import { AiSection } from '../AiSection';
import { DemoSection } from '../DemoSection';
import { LanguageSection } from '../LanguageSection';
import { RestSection } from '../RestSection';
import { WeatherSection } from '../WeatherSection';

export function PreferencesScreen() {
  const { t } = useFormat();
  const { demo } = useSession();
  return (
    <Screen title={t('settings.title')} testID="settings">
      <ConnectionSection />
      <LanguageSection />
      <AiSection />
      <Later>
        <CalendarSection />
        <LocationSection />
        <WeatherSection />
        <RestSection />
        <PlanFileSection />
        {demo && <DemoSection demo={demo} />}
      </Later>
    </Screen>
  );
}
