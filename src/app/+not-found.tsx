export { NotFoundScreen as default } from '@/features/links/not-found-screen';
