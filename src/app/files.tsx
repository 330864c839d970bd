export { FileManagerScreen as default } from '@/features/file-manager/file-manager-screen';
