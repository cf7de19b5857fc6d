import type { Automation } from '@/domain/routines/automation.typings';
import {
  canSkipAlone,
  getPause,
  mayNotApply,
  type OwnSkip,
  type UpcomingRun,
} from '@/domain/schedule';
import { useSchedulePlace } from '@/hooks/routines/useSchedule';
import { useStepLines } from '@/hooks/routines/useStepLines';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { useSkipActions } from '../../../lib/useSkipActions';

interface MomentSheetRunProps {
  /** The one that ran, or is due. */
  automation: Automation;
  /** Set while the run is yet to come. */
  run?: UpcomingRun;
  /** Set if the run is skipped. */
  skip?: OwnSkip;
  /** The sheet holds nothing else, so there is room to say what it does. */
  isAlone: boolean;
}

export function MomentSheetRun({ automation, run, skip, isAlone }: MomentSheetRunProps) {
  const { t, time } = useFormat();
  const place = useSchedulePlace();
  const steps = useStepLines(automation);
  const actions = useSkipActions(automation);
  const canSkip = run && canSkipAlone(automation, run, place);
  const pause = run && canSkip && automation.triggers?.length !== 1 && getPause(run);
  const label = t(skip ? 'ribbon.skip.takeBack' : 'ribbon.skip.action');

  return (
    <>
      {isAlone && steps.length > 0 && <Text>{steps.join('\n')}</Text>}
      {run && skip && mayNotApply(skip) && (
        <Banner icon="alert-outline" tint="warning" text={t('ribbon.skip.needsApp')} />
      )}
      {pause && (
        <Text variant="caption" tone="muted">
          {t('ribbon.skip.otherTriggers', { from: time(pause.from), to: time(pause.to) })}
        </Text>
      )}
      {run && !skip && !canSkip && (
        <Text variant="caption" tone="muted">
          {t('ribbon.skip.tooClose')}
        </Text>
      )}
      {run && (skip || canSkip) && (
        <Button
          testID={skip ? 'skip-take-back' : 'skip-once'}
          variant={isAlone && !skip ? 'filled' : 'outlined'}
          label={label}
          spokenLabel={isAlone ? label : `${label}: ${automation.name}`}
          isBusy={actions.isBusy}
          onPress={() => (skip ? actions.takeBack(skip) : actions.skip(run))}
        />
      )}
    </>
  );
}
