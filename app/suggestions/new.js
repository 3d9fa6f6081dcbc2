export { NewSuggestionScreen as default } from '../../src/features/suggestions/NewSuggestionScreen';
