export { TargetStepper } from './TargetStepper';
export type { TargetField } from './TargetStepper';
