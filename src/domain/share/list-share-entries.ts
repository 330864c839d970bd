import type { LinkKind } from './get-link-kind';
import { parseSharedText } from './parse-shared-text';
import { SharedFileSizeError, SharedFileUriError } from './share-errors';
import { getBaseName } from '../files/file-names';
import type { FileInfo, Item } from '../item';
import { MAX_SHARED_FILE_BYTES } from '../limits';
import { collapseWhitespace, createImportedName } from '../names';
import { isExternalFileUri } from '../targets/is-valid-target';

/** A stream whose read grant ends with the activity. Its sender supplies every field. */
export type SharedFile = Omit<FileInfo, 'relativePath'> & { uri: string };

export type IncomingShare = { id: string; text: string; subject: string; files: SharedFile[] };

/** One item that a share can become. */
export type ShareEntry = Pick<Item, 'name' | 'originalTitle'> &
  ({ kind: LinkKind; url: string } | { kind: 'text'; text: string } | { kind: 'file'; file: SharedFile });

/** The reason that `entry` cannot be saved, or `null`. A sender can name any URI, this app's database included. */
export function validateShareEntry(entry: ShareEntry): Error | null {
  if (entry.kind !== 'file') {
    return null;
  }
  const { uri, sizeBytes } = entry.file;
  if (!isExternalFileUri(uri)) {
    return new SharedFileUriError(uri);
  }
  return sizeBytes !== null && sizeBytes > MAX_SHARED_FILE_BYTES ? new SharedFileSizeError(sizeBytes) : null;
}

function listTextEntries({ text, subject, files }: IncomingShare): ShareEntry[] {
  // Without files, a share may carry its whole content in the subject.
  const content = text.trim() === '' && files.length === 0 ? subject : text;
  const links = parseSharedText({ text: content, subject: content === text ? subject : '' });
  if (links.length > 0) {
    return links.map((link) => ({ originalTitle: null, ...link }));
  }
  const firstLine = content.split('\n').find((line) => collapseWhitespace(line) !== '');
  if (firstLine === undefined || files.some((file) => file.displayName === content.trim())) {
    return [];
  }
  return [{ kind: 'text', text: content, name: createImportedName(subject, firstLine).name, originalTitle: null }];
}

/** The share's files, then its links or its plain text. An empty share has no entry. */
export function listShareEntries(share: IncomingShare): ShareEntry[] {
  const fileEntries = share.files.map((file): ShareEntry => ({
    kind: 'file',
    file,
    ...createImportedName(getBaseName({ name: file.displayName, isDirectory: false }), 'Shared file'),
  }));
  return [...fileEntries, ...listTextEntries(share)];
}
