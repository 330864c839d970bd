import type { AppIdentity } from '../installed-app';
import type { Item } from '../item';
import { InvalidTargetError, isValidTarget } from './is-valid-target';
import { getVideoUrl } from './video-id';

export type LaunchRequest =
  | { kind: 'folder'; folderId: string }
  | ({ kind: 'app' } & AppIdentity)
  | { kind: 'url'; url: string }
  /** `target` is a content URI, a file URI or an app file reference. */
  | { kind: 'file'; target: string; mimeType: string | null };

export function getStorePageUrl(packageName: string): string {
  return `https://play.google.com/store/apps/details?id=${packageName}`;
}

/** Android matches intent filters against the scheme case-sensitively. */
function lowerCaseScheme(url: string): string {
  return url.replace(/^[^:]+/, (scheme) => scheme.toLowerCase());
}

/** Decides what a tap on `item` opens, in the app and on the widget. */
export function getLaunchRequest(item: Item): LaunchRequest {
  if (!isValidTarget(item.type, item.target)) {
    throw new InvalidTargetError(item.type, item.target);
  }
  switch (item.type) {
    case 'folder':
      return { kind: 'folder', folderId: item.id };
    case 'app':
      return item.isInstalled
        ? { kind: 'app', packageName: item.target, profileId: item.profileId }
        : { kind: 'url', url: getStorePageUrl(item.target) };
    case 'bookmark':
    case 'shared':
      return { kind: 'url', url: lowerCaseScheme(item.target) };
    case 'video':
      return { kind: 'url', url: lowerCaseScheme(getVideoUrl(item.target)) };
    case 'document':
    case 'file':
      return { kind: 'file', target: item.target, mimeType: item.fileInfo?.mimeType ?? null };
  }
}
