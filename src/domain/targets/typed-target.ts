import type { ItemType } from '../item';
import { isValidTarget } from './is-valid-target';
import { completeTypedAddress } from './url';
import { isVideoId } from './video-id';

const ADDRESS_MESSAGE = 'Enter a web address such as example.com, or a map address that starts with geo:';
const FILE_MESSAGE = 'Choose a file, or enter a content:// or file:///storage/ address.';

const ERROR_MESSAGES: Record<ItemType, string> = {
  folder: 'A folder has no target.',
  app: 'Choose an app, or enter a package name such as com.example.app.',
  bookmark: ADDRESS_MESSAGE,
  shared: ADDRESS_MESSAGE,
  video: "Enter the video's web address or its 11-character id.",
  document: FILE_MESSAGE,
  file: FILE_MESSAGE,
};

/** The form of a typed target that is stored. */
export function completeTypedTarget(type: ItemType, text: string): string {
  const trimmedText = text.trim();
  const isAddress = type === 'bookmark' || type === 'shared' || (type === 'video' && !isVideoId(trimmedText));
  return isAddress ? completeTypedAddress(trimmedText) : trimmedText;
}

/** The message to show beside a typed target, or `null` when it can be stored. */
export function validateTypedTarget(type: ItemType, text: string): string | null {
  return isValidTarget(type, completeTypedTarget(type, text)) ? null : ERROR_MESSAGES[type];
}
