import type { ReactNode } from 'react';

/** Shown above a synced folder's items when its playlist needs attention. */
export function PlaylistBanner(_props: { folderId: string }): ReactNode {
  return null;
}
