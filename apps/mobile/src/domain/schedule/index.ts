export * from './almanac';
export * from './conditions';
export * from './predictRuns';
export { isTimed } from './triggerTimes';
