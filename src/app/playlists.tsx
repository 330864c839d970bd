export { PlaylistSyncScreen as default } from '@/features/playlist-sync/playlist-sync-screen';
