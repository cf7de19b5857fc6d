export { AccessoryRow } from './ui/AccessoryRow';
export { ControlsHost } from './ui/ControlsHost';
export { CoverButtons } from './ui/CoverButtons';
export { DimmerSlider } from './ui/DimmerSlider';
export { LockButton } from './ui/LockButton';
export { StateControls } from './ui/StateControls';
export { TargetStepper } from './ui/TargetStepper';
export type { ControlProps } from './lib/control.typings';
export { useStateCaption } from './lib/useStateCaption';
