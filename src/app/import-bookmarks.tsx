export { BookmarkImportScreen as default } from '@/features/bookmark-import/bookmark-import-screen';
