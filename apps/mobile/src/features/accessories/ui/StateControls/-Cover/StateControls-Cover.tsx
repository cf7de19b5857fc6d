import { useFormat } from '@/hooks/useFormat';

import type { ControlProps } from '../../../lib/control.typings';
import { CoverButtons } from '../../CoverButtons';
import { StateControlsLevel } from '../-Level';

export function StateControlsCover(props: ControlProps) {
  const { accessory, state, onChange } = props;
  const { t, percent } = useFormat();
  const fields = (['position', 'tilt'] as const).filter((field) => accessory.traits[field]);
  return (
    <>
      <CoverButtons {...props} hasLabels />
      {fields.map((field) => (
        <StateControlsLevel
          key={field}
          label={t(`controls.${field}`)}
          min={0}
          max={100}
          describe={percent}
          value={state[field]}
          onCommit={(value) => onChange({ [field]: value })}
        />
      ))}
    </>
  );
}
