export * from './durations';
export * from './localDay';
export { moment } from './moment';
