import type { ComponentProps } from 'react';

import { Row } from '@/ui/Row';
import { Stepper } from '@/ui/Stepper';

import { useMetres } from '../../lib/useMetres';

type StepperProps = ComponentProps<typeof Stepper>;
type MeasureProps = Omit<StepperProps, 'step' | 'describe'> & Partial<StepperProps>;

/** A labelled number, in tenths of a metre unless it says otherwise. */
export function Measure(props: MeasureProps) {
  const metres = useMetres();
  return <Row title={props.label} trailing={<Stepper step={0.1} describe={metres} {...props} />} />;
}

/** Goes round and round, in steps of 15°. */
export function AngleMeasure({
  onChange,
  ...props
}: Pick<StepperProps, 'label' | 'value' | 'onChange'>) {
  return (
    <Measure
      {...props}
      min={-360}
      max={720}
      step={15}
      describe={(degrees) => `${Math.round(degrees)}°`}
      onChange={(degrees) => onChange((degrees + 360) % 360)}
    />
  );
}
