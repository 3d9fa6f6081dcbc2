export { BookmarksScreen as default } from '../../src/features/bookmarks/BookmarksScreen';
