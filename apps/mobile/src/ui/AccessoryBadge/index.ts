export { AccessoryBadge } from './AccessoryBadge';
export { getAccessoryIcon } from './accessoryIcon';
export { getAccessoryLook, type AccessoryLook } from './accessoryLook';
