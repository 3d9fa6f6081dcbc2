export { OwnSuggestionsScreen as default } from '../../src/features/suggestions/OwnSuggestionsScreen';
