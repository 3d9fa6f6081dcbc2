export { ManageScreen as default } from '../../../../src/features/manage/ManageScreen';
