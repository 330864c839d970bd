export function createPage(items: object[], nextPageToken?: string) {
  return { body: { etag: 'etag', nextPageToken, pageInfo: { totalResults: 2, resultsPerPage: 50 }, items } };
}

export function createPlaylistResource(id: string, title: string) {
  return { kind: 'youtube#playlist', id, snippet: { title, description: '' }, contentDetails: { itemCount: 3 } };
}

export function createItemResource(snippet: object = {}) {
  const thumbnails = {
    default: { url: 'https://thumbnails.example/default.jpg', width: 120, height: 90 },
    medium: { url: 'https://thumbnails.example/mqdefault.jpg', width: 320, height: 180 },
  };
  const resourceId = { kind: 'youtube#video', videoId: 'abc123XYZ00' };
  return {
    kind: 'youtube#playlistItem',
    id: 'UExjb29raW5n',
    snippet: { title: 'Crème brûlée', position: 0, thumbnails, resourceId, ...snippet },
  };
}

export function createApiError(status: number, reason: string) {
  return { status, body: { error: { code: status, message: reason, errors: [{ domain: 'youtube', reason }] } } };
}
