export { getHub, type EntityState, type Hub } from './hubControl';
export { furnish } from './onboarding';
export { bootHub, startHub, type RunningHub } from './startHub';
export { ALARM_CODE, DRIVEN_ENTITIES, FLOORS, type TestFloor } from './testHome';
export { waitFor } from './waitFor';
