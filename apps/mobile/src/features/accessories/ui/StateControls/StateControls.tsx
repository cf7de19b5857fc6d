import type { ComponentType } from 'react';

import type { AccessoryType } from '@/domain/accessory/accessory.typings';

import type { ControlProps } from '../../lib/control.typings';
import { StateControlsAlarm } from './-Alarm';
import { StateControlsClimate } from './-Climate';
import { StateControlsCover } from './-Cover';
import { StateControlsLock } from './-Lock';
import { StateControlsPower } from './-Power';

const CONTROLS: Record<AccessoryType, ComponentType<ControlProps> | null> = {
  light: StateControlsPower,
  outlet: StateControlsPower,
  other: StateControlsPower,
  climate: StateControlsClimate,
  cover: StateControlsCover,
  lock: StateControlsLock,
  alarm: StateControlsAlarm,
  sensor: null,
};

/** Every control that a device supports, as siblings for the parent to space. */
export function StateControls(props: ControlProps) {
  const Controls = CONTROLS[props.accessory.type];
  return Controls && <Controls {...props} />;
}
