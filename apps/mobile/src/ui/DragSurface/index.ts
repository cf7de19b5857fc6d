export { DragSurface } from './DragSurface';
export { DRAG_SLOP, useDragGuard } from './useDragGuard';
