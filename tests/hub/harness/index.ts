export { getHub, type EntityState, type Hub } from './hubControl';
export { furnish } from './onboarding';
export { bootHub, type RunningHub } from './startHub';
export { ALARM_CODE, FLOORS } from './testHome';
export { waitFor } from './waitFor';
