export { TriggerFields } from './TriggerFields';
