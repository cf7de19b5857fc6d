export { DayRibbonMarker } from './DayRibbon-Marker';
