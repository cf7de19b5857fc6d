export { ReadingSheetBand } from './ReadingSheet-Band';
