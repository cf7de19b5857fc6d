export { DayRibbonWindow } from './DayRibbon-Window';
