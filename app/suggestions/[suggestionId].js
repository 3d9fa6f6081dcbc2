export { SuggestionScreen as default } from '../../src/features/suggestions/SuggestionScreen';
