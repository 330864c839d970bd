export { InstalledAppsScreen as default } from '@/features/installed-apps/installed-apps-screen';
