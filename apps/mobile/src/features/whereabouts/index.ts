export { CalendarSection } from './ui/CalendarSection';
export { LocationSection } from './ui/LocationSection';
