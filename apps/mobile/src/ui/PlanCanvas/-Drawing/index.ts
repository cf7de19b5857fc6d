export { PlanCanvasDrawing } from './PlanCanvas-Drawing';
