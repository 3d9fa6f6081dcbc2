export { GuardianCodeScreen as default } from '../../src/features/family/GuardianCodeScreen';
