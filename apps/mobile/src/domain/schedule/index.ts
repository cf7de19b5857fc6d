export * from './almanac';
export * from './conditions';
export * from './predictRuns';
export { isTimed } from './triggerTimes';
export * from './expectedState';
export * from './skipRules';
export * from './timetable';
