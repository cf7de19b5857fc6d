export { useHabits } from './lib/useHabits';
export { usePendingSuggestions } from './lib/usePendingSuggestions';
export { PendingSuggestions } from './ui/PendingSuggestions';
export { SuggestionCard } from './ui/SuggestionCard';
export { SuggestionPins } from './ui/SuggestionPins';
