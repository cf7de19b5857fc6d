export { DayRibbon } from './DayRibbon';
