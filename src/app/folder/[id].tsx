export { FolderLinkScreen as default } from '@/features/links/folder-link-screen';
