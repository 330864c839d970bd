export { WidgetConfigScreen as default } from '@/features/widgets/widget-config-screen';
