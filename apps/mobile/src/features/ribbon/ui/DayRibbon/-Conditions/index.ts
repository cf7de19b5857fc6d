export { DayRibbonConditions } from './DayRibbon-Conditions';
