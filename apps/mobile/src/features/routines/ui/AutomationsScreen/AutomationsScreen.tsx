import { router } from 'expo-router';

import type { Automation } from '@/domain/routines/automation.typings';
import { describeMoment, describeTriggers } from '@/hooks/format/describeRule';
import { useAutomationListing, useSchedule } from '@/hooks/routines/useSchedule';
import { useFormat } from '@/hooks/useFormat';
import { useDirectory } from '@/hooks/useHome';
import { useNow } from '@/hooks/useNow';
import { Row } from '@/ui/Row';
import { Toggle } from '@/ui/Toggle';

import { useAutomationSwitch } from '../../lib/useAutomationSwitch';
import { RoutinesScreen } from '../RoutinesScreen';

export function AutomationsScreen() {
  const format = useFormat();
  const { t } = format;
  const now = useNow();
  const { byId } = useDirectory();
  const query = useAutomationListing();
  const { automations, runs } = useSchedule();
  const { isEnabled, switchTo } = useAutomationSwitch();
  const nextRuns = new Map(
    runs
      .filter(({ skipId }) => !skipId)
      .reverse()
      .map((run) => [run.automationId, run.at]),
  );

  function describe({ id, triggers }: Automation) {
    if (!triggers) return undefined;
    const next = nextRuns.get(id);
    const when = describeTriggers(triggers, byId, format);
    if (next === undefined) return when;
    return `${when}\n${t('automations.next', { moment: describeMoment(next, now, format) })}`;
  }

  const renderRow = (automation: Automation) => (
    <Row
      key={automation.id}
      testID={`automation-${automation.id}`}
      title={automation.name}
      caption={describe(automation)}
      trailing={
        <Toggle
          label={t('automations.enabled', { name: automation.name })}
          value={isEnabled(automation)}
          onChange={(enabled) => void switchTo(automation, enabled)}
        />
      }
      onPress={() => router.push({ pathname: '/automation', params: { id: automation.id } })}
    />
  );

  return (
    <RoutinesScreen list="automations" query={query} routines={automations} renderRow={renderRow} />
  );
}
