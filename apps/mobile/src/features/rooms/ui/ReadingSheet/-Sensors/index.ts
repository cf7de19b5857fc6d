export { ReadingSheetSensors } from './ReadingSheet-Sensors';
