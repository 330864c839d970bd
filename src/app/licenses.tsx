export { LicensesScreen as default } from '@/features/about/licenses-screen';
