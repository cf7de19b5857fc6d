import type { Accessory, StateChange } from '@/domain/accessory/accessory.typings';

export interface AccessoryBadgeProps {
  /** A pending command gives it an accent ring. */
  accessory: Accessory & { pending?: StateChange };
  /** Its height, 40 unless given. */
  size?: number;
  /** A short reading beside the icon. */
  value?: string;
}
