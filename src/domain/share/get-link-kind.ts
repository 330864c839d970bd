import { isMapAddress } from '../targets/url';

export type LinkKind = 'web' | 'map' | 'document' | 'video';

/** Each source matches an address from its host, or from a parent domain of its host. */
function createAddressPattern(patterns: RegExp[]): RegExp {
  return new RegExp(`^https?://(?:[\\w-]+\\.)*(?:${patterns.map((pattern) => pattern.source).join('|')})`, 'i');
}

const VIDEO_PATTERN = createAddressPattern([
  /youtu\.be\/[\w-]/,
  /youtube(?:-nocookie)?\.com\/(?:(?:watch|playlist)\/?\?|(?:shorts|live|embed|clip|v)\/[\w-])/,
  /vimeo\.com\/(?:video\/|channels\/[\w-]+\/)?\d/,
  /dailymotion\.com\/video\//,
  /dai\.ly\/\w/,
  /tiktok\.com\/(?:@[^/]+\/video|t)\//,
  /v[mt]\.tiktok\.com\/\w/,
  /twitch\.tv\/(?:videos|\w+\/clip)\//,
  /clips\.twitch\.tv\/\w/,
  /bilibili\.com\/video\//,
]);

const DOCUMENT_PATTERN = createAddressPattern([
  /(?:docs|drive|sheets|slides)\.google\.com\/./,
  /(?:forms\.gle|1drv\.ms|onedrive\.live\.com|officeapps\.live\.com|sharepoint\.com)\/./,
  /(?:word|excel|powerpoint|onenote)\.(?:office\.com|cloud\.microsoft)\/./,
  /office\.com\/launch\//,
  /dropbox\.com\/(?:s|sh|scl|t|doc|l)\//,
  /(?:db\.tt|dropboxusercontent\.com|notion\.so|notion\.site)\/./,
  /box\.com\/(?:s|file|notes)\//,
  /icloud\.com\/(?:pages|numbers|keynote|iclouddrive|notes)\//,
]);

const DOCUMENT_PATH_PATTERN = /^https?:\/\/[^/?#]+\/[^?#]*\.(?:pdf|docx?|xlsx?|pptx?|od[tsp]|epub)(?:[?#]|$)/i;

export function getLinkKind(url: string): LinkKind {
  if (isMapAddress(url)) {
    return 'map';
  }
  if (VIDEO_PATTERN.test(url)) {
    return 'video';
  }
  return DOCUMENT_PATTERN.test(url) || DOCUMENT_PATH_PATTERN.test(url) ? 'document' : 'web';
}
