export { DayRibbon } from './ui/DayRibbon';
