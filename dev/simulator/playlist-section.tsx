import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PlaylistItem } from '@/domain/playlists/playlist';

import { BulkButtons } from './bulk-buttons';
import { Section, Select, Toggle, type SectionProps } from './simulator-controls';
import { createPlaylistItem, createPlaylistItems, markAsPrivate, SAMPLE_PLAYLISTS } from '../sample/sample-playlists';

const RESPONSES = ['ok', 'quotaExceeded', 'timeout', 'noChannel', 'unexpectedResponse'] as const;
const SLOW_LATENCY_MS = 3_000;

const ITEM_EDITS: Record<string, (items: PlaylistItem[]) => PlaylistItem[]> = {
  'Add a video': (items) => [...items, createPlaylistItem(Date.now() % 1_000_000, `New video ${items.length + 1}`)],
  'Remove a video': (items) => items.slice(1),
  'Rename a video': (items) =>
    items.map((item, index) => (index === 0 ? { ...item, title: `${item.title} (updated)` } : item)),
  'Make a video private': (items) => items.map((item, index) => (index === 0 ? markAsPrivate(item) : item)),
};

export function PlaylistSection({ dependencies: { playlistAuth, playlistSource } }: SectionProps): ReactNode {
  const { hasClientId, isSignInCancelled } = useStore(playlistAuth.store);
  const { playlists, failure, latencyMs } = useStore(playlistSource.store);
  const [firstPlaylist, ...otherPlaylists] = playlists;

  function addLongPlaylist(videoCount: number): void {
    // Drawing and hashing thumbnails in the fakes would take far longer than the sync itself.
    const items = createPlaylistItems(videoCount).map((item) => ({ ...item, thumbnailUrl: null }));
    playlistSource.setPlaylists([{ id: `long-${playlists.length}`, title: 'Long playlist', items }, ...playlists]);
  }

  return (
    <>
      <Section title="YouTube account">
        <button onClick={playlistAuth.expireAccessToken}>Expire the token</button>
        <button onClick={playlistAuth.revokeAccess}>Revoke access</button>
        <Select
          label="YouTube response"
          values={RESPONSES}
          value={failure?.reason ?? 'ok'}
          onChange={(reason) => playlistSource.setFailure(reason === 'ok' ? null : { reason })}
        />
        <Toggle
          label="Slow responses"
          isChecked={latencyMs > 0}
          onChange={(isSlow) => playlistSource.store.setState({ latencyMs: isSlow ? SLOW_LATENCY_MS : 0 })}
        />
        <Toggle
          label="Cancel sign-in"
          isChecked={isSignInCancelled}
          onChange={(isChecked) => playlistAuth.store.setState({ isSignInCancelled: isChecked })}
        />
        <Toggle
          label="Build has a client id"
          isChecked={hasClientId}
          onChange={(isChecked) => playlistAuth.store.setState({ hasClientId: isChecked })}
        />
        <button onClick={() => playlistSource.setPlaylists([])}>Delete all playlists</button>
        <button onClick={() => playlistSource.setPlaylists(SAMPLE_PLAYLISTS)}>Reset playlists</button>
        <BulkButtons getLabel={(count) => `Add a playlist of ${count} videos`} onPress={addLongPlaylist} />
      </Section>
      {firstPlaylist && (
        <Section title={`Playlist “${firstPlaylist.title}”`}>
          {Object.entries(ITEM_EDITS).map(([label, editItems]) => (
            <button
              key={label}
              onClick={() =>
                playlistSource.setPlaylists([
                  { ...firstPlaylist, items: editItems(firstPlaylist.items) },
                  ...otherPlaylists,
                ])
              }
            >
              {label}
            </button>
          ))}
          <button onClick={() => playlistSource.setPlaylists(otherPlaylists)}>Delete the playlist</button>
        </Section>
      )}
    </>
  );
}
