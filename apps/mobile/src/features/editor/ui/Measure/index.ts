export { AngleMeasure, Measure } from './Measure';
