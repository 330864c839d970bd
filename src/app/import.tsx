export { ImportHubScreen as default } from '@/features/import-hub/import-hub-screen';
