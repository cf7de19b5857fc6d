import type {
  AccessoryInfo,
  AccessoryState,
  StateChange,
} from '@/domain/accessory/accessory.typings';

export interface ControlProps {
  /** Its traits decide which controls show. */
  accessory: AccessoryInfo;
  /** Its live state, or a target in an editor. */
  state: AccessoryState;
  /** Sends a command, or edits the target. */
  onChange(change: StateChange): void;
}
