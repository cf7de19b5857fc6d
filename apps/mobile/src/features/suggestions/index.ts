export { useHabits } from './lib/useHabits';
export { PendingSuggestions } from './ui/PendingSuggestions';
export { SuggestionCard } from './ui/SuggestionCard';
export { SuggestionPins } from './ui/SuggestionPins';
