export { DayRibbonDay } from './DayRibbon-Day';
