export { WidgetListScreen as default } from '@/features/widgets/widget-list-screen';
