export { PlanFloors } from './PlanDrawing-Floors';
export { PlanFurniture } from './PlanDrawing-Furniture';
export { PlanOpenings } from './PlanDrawing-Openings';
export { PlanWalls } from './PlanDrawing-Walls';
export type { OpeningStatus } from './PlanDrawing.typings';
