export { dropDaysBefore, getDayName, listDays } from './keys';
export {
  openStoredValue,
  type StorageProblem,
  type StoredFormat,
  type StoredValue,
} from './storedValue';
