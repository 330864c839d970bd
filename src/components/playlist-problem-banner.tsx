import type { ReactNode } from 'react';

import type { PlaylistProblem } from '@/domain/playlists/playlist-errors';
import { PLAYLIST_PROBLEM_TEXTS } from '@/state/error-messages/playlist-error-messages';
import { Banner } from '@/ui/banner';
import type { LabeledAction } from '@/ui/button';
import type { IconName } from '@/ui/icon';

export const PLAYLIST_PROBLEM_ICONS: Record<PlaylistProblem, IconName> = {
  revoked: 'link-variant-off',
  playlistUnavailable: 'playlist-remove',
  quotaExceeded: 'timer-sand',
  timeout: 'timer-alert-outline',
  offline: 'wifi-off',
  noChannel: 'account-question-outline',
  unexpectedResponse: 'alert-circle-outline',
};

type PlaylistProblemBannerProps = { problem: PlaylistProblem; action?: LabeledAction };

export function PlaylistProblemBanner({ problem, action }: PlaylistProblemBannerProps): ReactNode {
  const { title, message } = PLAYLIST_PROBLEM_TEXTS[problem];
  return (
    <Banner
      isError={problem === 'revoked'}
      icon={PLAYLIST_PROBLEM_ICONS[problem]}
      title={title}
      message={message}
      action={action}
    />
  );
}
