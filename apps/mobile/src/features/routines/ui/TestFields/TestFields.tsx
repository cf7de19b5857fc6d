import { useState } from 'react';

import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { findMetric } from '@/domain/comfort/comfortBands';
import { listWatchedStates } from '@/domain/routines/accessoryTests';
import type { StateTest, ThresholdTest } from '@/domain/routines/rule.schema';
import { describeState } from '@/hooks/format/describeState';
import { useAccessory } from '@/hooks/useAccessory';
import { useFormat } from '@/hooks/useFormat';
import { AccessoryBadge } from '@/ui/AccessoryBadge';
import { Row } from '@/ui/Row';
import { Segmented } from '@/ui/Segmented';

import type { FieldsProps } from '../../lib/fields.typings';
import { AccessoryPicker } from '../AccessoryPicker';
import { FormProblem } from '../FormProblem';
import { TestFieldsLimit } from './-Limit';

/** A device, and the state or reading of it that counts: as a trigger or as a condition. */
export function TestFields({ value, isWrong, onChange }: FieldsProps<StateTest | ThresholdTest>) {
  const format = useFormat();
  const { t } = format;
  const accessory = useAccessory(value.accessoryId);
  const [isPicking, setIsPicking] = useState(false);

  /** Null for a device that has nothing of this kind to watch. */
  function aimAt(picked: AccessoryInfo): StateTest | ThresholdTest | null {
    const accessoryId = picked.id;
    const [state] = listWatchedStates(picked);
    if (value.kind === 'state') return state ? { ...value, accessoryId, state } : null;
    const metric = findMetric(picked);
    return metric
      ? { ...value, accessoryId, metric, value: metric === value.metric ? value.value : NaN }
      : null;
  }

  return (
    <>
      <Row
        testID="watched-device"
        title={accessory?.name ?? t('automations.editor.pickDevice')}
        caption={accessory && describeState(accessory, format)}
        leading={accessory && <AccessoryBadge accessory={accessory} />}
        onPress={() => setIsPicking(true)}
      />
      {isWrong('accessoryId') && <FormProblem text={t('automations.editor.noDevice')} />}
      {accessory && value.kind === 'threshold' && (
        <TestFieldsLimit key={value.metric} value={value} isWrong={isWrong} onChange={onChange} />
      )}
      {accessory && value.kind === 'state' && (
        <Segmented
          label={t('automations.editor.kind.state')}
          options={listWatchedStates(accessory).map((state) => ({
            value: state,
            label: t(`automations.state.${state}`),
          }))}
          value={value.state}
          onChange={(state) => onChange({ ...value, state })}
        />
      )}
      {isPicking && (
        <AccessoryPicker
          title={t('automations.editor.pickDevice')}
          accepts={(candidate) => aimAt(candidate) !== null}
          onPick={(picked) => onChange(aimAt(picked) ?? value)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
