export { SliderTrack } from './Slider-Track';
