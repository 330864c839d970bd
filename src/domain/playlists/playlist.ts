export type Playlist = { id: string; title: string; videoCount: number };

/** One position in an upstream playlist. */
export type PlaylistItem = {
  entryId: string;
  videoId: string;
  title: string;
  thumbnailUrl: string | null;
  /** False for a private or deleted video, whose `title` is then a placeholder. */
  isAvailable: boolean;
};

export type Page<Element> = {
  items: Element[];
  nextPageToken: string | null;
  /** The number of items on all pages. */
  totalCount: number;
};

export const UNTITLED_PLAYLIST_NAME = 'Untitled playlist';
export const UNTITLED_VIDEO_NAME = 'Untitled video';
