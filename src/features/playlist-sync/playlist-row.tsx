import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';

import { PLAYLIST_PROBLEM_ICONS } from '@/components/playlist-problem-banner';
import { MINUTE_MS } from '@/domain/durations';
import { formatCount } from '@/domain/format';
import { getLinkProblem } from '@/domain/playlists/link-status';
import { useDependencies } from '@/state/dependencies-context';
import { PLAYLIST_PROBLEM_TEXTS } from '@/state/error-messages/playlist-error-messages';
import { SwitchRow } from '@/ui/control-rows';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import type { RowPosition } from '@/ui/list-row';

import type { PlaylistChoice } from './use-playlist-overview';

function describeLastSync(lastSyncedAt: number | null, currentTime: number): string {
  if (lastSyncedAt === null) {
    return 'Not synced yet';
  }
  const isRecent = currentTime - lastSyncedAt < MINUTE_MS;
  return isRecent ? 'Last synced just now' : `Last synced ${formatDistanceStrict(lastSyncedAt, currentTime)} ago`;
}

type PlaylistRowProps = { choice: PlaylistChoice; position: RowPosition; isDisabled: boolean; onToggle: () => void };

export function PlaylistRow({ choice, position, isDisabled, onToggle }: PlaylistRowProps): ReactNode {
  const { clock } = useDependencies();
  const { title, videoCount, link } = choice;
  const problem = link && getLinkProblem(link);
  const details = [
    problem === null ? videoCount !== null && formatCount(videoCount, 'video') : PLAYLIST_PROBLEM_TEXTS[problem].label,
    link && describeLastSync(link.lastSyncedAt, clock.getTime()),
  ];
  return (
    <SwitchRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        problem === null ? (
          <IconTile icon={link ? 'playlist-check' : 'playlist-play'} color={link ? ACCENT_COLORS.green : undefined} />
        ) : (
          <IconTile icon={PLAYLIST_PROBLEM_ICONS[problem]} color={ACCENT_COLORS.red} />
        )
      }
      position={position}
      isDisabled={isDisabled}
      isChecked={link !== null}
      onChange={onToggle}
    />
  );
}
