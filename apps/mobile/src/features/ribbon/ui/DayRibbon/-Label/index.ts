export { DayRibbonLabel } from './DayRibbon-Label';
