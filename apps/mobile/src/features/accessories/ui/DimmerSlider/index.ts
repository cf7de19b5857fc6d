export { DimmerSlider } from './DimmerSlider';
