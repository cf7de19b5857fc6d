import type { AccessoryType } from '@/domain/accessory/accessory.typings';
import type { IconName } from '@/ui/Icon';

export const PICTURE_SIZE = 48;

export const TYPE_ICONS: Record<AccessoryType, IconName> = {
  light: 'lightbulb-group-outline',
  outlet: 'power-plug-outline',
  climate: 'thermostat',
  cover: 'roller-shade',
  lock: 'lock-outline',
  alarm: 'shield-outline',
  sensor: 'access-point',
  other: 'fan',
};
