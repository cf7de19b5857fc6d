import { useFormat } from '@/hooks/useFormat';
import { Slider } from '@/ui/Slider';

import type { ControlProps } from '../../lib/control.typings';
import { getBrightness, toDimming } from '../../lib/dimming';

export function DimmerSlider({ accessory, state, onChange }: ControlProps) {
  const { t, percent } = useFormat();
  return (
    <Slider
      label={t('controls.of', { action: t('controls.brightness'), name: accessory.name })}
      value={getBrightness(state) ?? 0}
      min={0}
      max={100}
      describe={percent}
      onCommit={(brightness) => onChange(toDimming(brightness))}
    />
  );
}
