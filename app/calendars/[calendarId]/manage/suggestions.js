export { ManageSuggestionsScreen as default } from '../../../../src/features/suggestions/ManageSuggestionsScreen';
