export { SuggestionCard } from './SuggestionCard';
