export { FamilyScreen as default } from '../../src/features/family/FamilyScreen';
