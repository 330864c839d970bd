export { DefaultFoldersScreen as default } from '@/features/default-folders/default-folders-screen';
