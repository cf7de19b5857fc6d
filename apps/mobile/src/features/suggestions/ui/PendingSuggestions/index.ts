export { PendingSuggestions } from './PendingSuggestions';
