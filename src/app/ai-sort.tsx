export { AiSortScreen as default } from '@/features/ai-sort/ai-sort-screen';
