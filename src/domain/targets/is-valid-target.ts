import { isAppFileReference } from './app-file-reference';
import { isMapUri, isWebUrl } from './url';
import { isVideoId } from './video-id';
import { APPLICATION_ID } from '../application-id';
import type { ItemType } from '../item';

const PACKAGE_NAME_PATTERN = /^[a-z]\w*(?:\.[a-z]\w*)+$/i;
const CONTENT_URI_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)\/[^\u0000-\u001f]+$/;
const SHARED_STORAGE_URI_PATTERN = /^file:\/\/\/(?:storage|sdcard)\/[^\u0000-\u001f]+$/;
const PARENT_SEGMENT_PATTERN = /(?:\/|%2f)(?:\.|%2e){2}(?:\/|%2f|$)/i;

export function isPackageName(target: string): boolean {
  return PACKAGE_NAME_PATTERN.test(target);
}

/** True for a URI outside this app. Its own providers and private directories would expose the database to a viewer. */
export function isExternalFileUri(uri: string): boolean {
  const authority = CONTENT_URI_PATTERN.exec(uri)?.[1];
  if (authority !== undefined) {
    return !authority.startsWith(APPLICATION_ID);
  }
  return SHARED_STORAGE_URI_PATTERN.test(uri) && !PARENT_SEGMENT_PATTERN.test(uri);
}

/** The single allowlist for what may be stored or opened, whatever its origin. */
export function isValidTarget(type: ItemType, target: string): boolean {
  switch (type) {
    case 'folder':
      return target === '';
    case 'app':
      return isPackageName(target);
    case 'bookmark':
    case 'shared':
      return isWebUrl(target) || isMapUri(target);
    case 'video':
      return isVideoId(target) || isWebUrl(target);
    case 'document':
    case 'file':
      return isAppFileReference(target) || isExternalFileUri(target);
  }
}

export class InvalidTargetError extends Error {
  constructor(type: ItemType, target: string) {
    super(`target=${target} is not valid for type=${type}`);
  }
}
