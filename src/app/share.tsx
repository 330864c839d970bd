export { ShareReceiverScreen as default } from '@/features/share-receiver/share-receiver-screen';
