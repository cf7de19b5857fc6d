export { SuggestionPins } from './SuggestionPins';
