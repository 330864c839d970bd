export { QuickLinkScreen as default } from '@/features/quick-link/quick-link-screen';
