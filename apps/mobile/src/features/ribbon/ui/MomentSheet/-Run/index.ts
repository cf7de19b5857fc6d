export { MomentSheetRun } from './MomentSheet-Run';
