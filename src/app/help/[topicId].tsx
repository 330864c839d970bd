export { HelpTopicScreen as default } from '@/features/help/help-topic-screen';
