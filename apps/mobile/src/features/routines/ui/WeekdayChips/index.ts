export { WeekdayChips } from './WeekdayChips';
