export { AccessoryBadge } from './AccessoryBadge';
export { getAccessoryIcon } from './accessoryIcon';
export { getAccessoryLook } from './accessoryLook';
