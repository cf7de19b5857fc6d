export { HabitList } from './HabitList';
