export { PlanCanvas } from './PlanCanvas';
export { REACH_PT } from './reach';
export type { Aim, CanvasDrag } from './PlanCanvas.typings';
