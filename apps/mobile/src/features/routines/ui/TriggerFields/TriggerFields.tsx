import { MAX_SUN_OFFSET_MIN, type DraftTrigger } from '@/domain/routines/rule.schema';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import { Segmented } from '@/ui/Segmented';
import { Stepper } from '@/ui/Stepper';
import { TimeField } from '@/ui/TimeField';

import { BLANK_TRIGGERS } from '../../lib/blankDrafts';
import type { FieldsProps } from '../../lib/fields.typings';
import { KindChips } from '../KindChips';
import { TestFields } from '../TestFields';
import { WeekdayChips } from '../WeekdayChips';

const OFFSET_STEP_MIN = 15;

export function TriggerFields({ value, isWrong, onChange }: FieldsProps<DraftTrigger>) {
  const { t, uses24Hours } = useFormat();

  function describeOffset(minutes: number) {
    if (minutes === 0) return t('automations.editor.onTime');
    const count = Math.abs(minutes);
    return t(`automations.editor.${minutes < 0 ? 'minutesBefore' : 'minutesAfter'}`, { count });
  }

  return (
    <>
      <KindChips
        part="trigger"
        value={value.kind}
        onChange={(kind) => onChange(BLANK_TRIGGERS[kind])}
      />
      <Card testID="trigger">
        {value.kind === 'time' && (
          <>
            <TimeField
              testID="trigger-at"
              label={t('automations.editor.time')}
              value={value.timeOfDay}
              uses24Hours={uses24Hours}
              onChange={(timeOfDay) => onChange({ ...value, timeOfDay })}
            />
            <WeekdayChips<typeof value> value={value} isWrong={isWrong} onChange={onChange} />
          </>
        )}
        {value.kind === 'sun' && (
          <>
            <Segmented
              label={t('automations.editor.kind.sun')}
              options={(['sunrise', 'sunset'] as const).map((event) => ({
                value: event,
                label: t(`automations.sunEvent.${event}`),
              }))}
              value={value.event}
              onChange={(event) => onChange({ ...value, event })}
            />
            <Stepper
              label={t('automations.editor.offset')}
              value={value.offsetMin}
              min={-MAX_SUN_OFFSET_MIN}
              max={MAX_SUN_OFFSET_MIN}
              step={OFFSET_STEP_MIN}
              describe={describeOffset}
              onChange={(offsetMin) => onChange({ ...value, offsetMin })}
            />
          </>
        )}
        {(value.kind === 'threshold' || value.kind === 'state') && (
          <TestFields value={value} isWrong={isWrong} onChange={onChange} />
        )}
      </Card>
    </>
  );
}
