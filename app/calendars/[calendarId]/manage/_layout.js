export { ManageLayout as default } from '../../../../src/features/manage/ManageLayout';
