import { z } from 'zod/v3';

import type { Page, Playlist, PlaylistItem } from '@/domain/playlists/playlist';
import { isVideoId } from '@/domain/targets/video-id';

import type { BodySchema } from './send-request';

function createPageSchema<Element>(itemSchema: BodySchema<Element>): BodySchema<Page<Element>> {
  return z
    .object({
      items: z.array(itemSchema),
      nextPageToken: z.string().optional(),
      pageInfo: z.object({ totalResults: z.number() }),
    })
    .transform(({ items, nextPageToken, pageInfo }) => ({
      items,
      nextPageToken: nextPageToken ?? null,
      totalCount: pageInfo.totalResults,
    }));
}

const PLAYLIST_SCHEMA = z
  .object({
    id: z.string().min(1),
    snippet: z.object({ title: z.string() }),
    contentDetails: z.object({ itemCount: z.number() }),
  })
  .transform(({ id, snippet, contentDetails }): Playlist => ({
    id,
    title: snippet.title,
    videoCount: contentDetails.itemCount,
  }));

const THUMBNAIL_SCHEMA = z.object({ url: z.string() }).optional();

const PLAYLIST_ITEM_SCHEMA = z
  .object({
    id: z.string().min(1),
    snippet: z.object({
      title: z.string(),
      resourceId: z.object({ videoId: z.string().refine(isVideoId) }),
      thumbnails: z.object({ default: THUMBNAIL_SCHEMA, medium: THUMBNAIL_SCHEMA }).optional(),
    }),
  })
  .transform(({ id, snippet: { title, resourceId, thumbnails } }): PlaylistItem => {
    // "medium" is 320 × 180. "default" is smaller than an icon and letterboxed.
    const thumbnailUrl = (thumbnails?.medium ?? thumbnails?.default)?.url ?? null;
    // Private and deleted videos have no thumbnails. Their title is no evidence: a real video may be named alike.
    return { entryId: id, videoId: resourceId.videoId, title, thumbnailUrl, isAvailable: thumbnailUrl !== null };
  });

export const PLAYLIST_PAGE_SCHEMA = createPageSchema(PLAYLIST_SCHEMA);
export const PLAYLIST_ITEM_PAGE_SCHEMA = createPageSchema(PLAYLIST_ITEM_SCHEMA);

export const API_ERROR_SCHEMA = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });
