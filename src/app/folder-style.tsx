export { FolderStyleScreen as default } from '@/features/folder-style/folder-style-screen';
