export { ProUpgradeScreen as default } from '@/features/pro-upgrade/pro-upgrade-screen';
