export { RelinkScreen as default } from '@/features/relink/relink-screen';
