export { FolderBrowserScreen as default } from '@/features/folder-browser/folder-browser-screen';
