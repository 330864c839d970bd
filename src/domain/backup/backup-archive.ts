import { ArchiveLimitError, InvalidLayoutError, MultipleBackupsError, NotABackupError } from './backup-errors';
import type { Layout } from './layout';
import { parseLayout } from './parse-layout';
import { sliceBytes, sumFileSizes } from '../byte-streams';
import { MAX_LAYOUT_JSON_BYTES, MAX_UNPACKED_ARCHIVE_BYTES } from '../limits';
import { createPhaseOptions, createYieldPoint, waitForNextTask, type LongTaskOptions } from '../long-task';
import { visitInSlices } from '../sliced-work';
import { getAppFileName, parseAppFileName } from '../targets/app-file-reference';
import type { ZipSource } from '../zip/read-entry-chunks';
import { readVerifiedEntry } from '../zip/read-verified-entry';
import { readZipEntries, type ZipEntry } from '../zip/read-zip-entries';

export const LAYOUT_ENTRY_NAME = 'layout.json';
const FILES_DIRECTORY_NAME = 'files/';
const DECODE_SLICE_BYTES = 16_384;
/** macOS adds `__MACOSX/._layout.json`, which this does not match. */
const LAYOUT_ENTRY_PATTERN = /(?:^|\/)layout\.json$/i;

export type BackupArchive = { layout: Layout; entriesByReference: Map<string, ZipEntry> };

export function getFileEntryName(reference: string): string {
  return FILES_DIRECTORY_NAME + getAppFileName(reference);
}

function getDepth(entry: ZipEntry): number {
  return entry.name.split('/').length;
}

/** A backup that was unzipped and zipped again has its entries inside a directory. */
function findLayoutEntry(entries: readonly ZipEntry[]): ZipEntry {
  const candidates = entries
    .filter((entry) => LAYOUT_ENTRY_PATTERN.test(entry.name))
    .sort((left, right) => getDepth(left) - getDepth(right));
  const [layoutEntry] = candidates;
  if (layoutEntry === undefined) {
    throw new NotABackupError(`none of entryCount=${entries.length} entries is ${LAYOUT_ENTRY_NAME}`);
  }
  const layoutCount = candidates.filter((entry) => getDepth(entry) === getDepth(layoutEntry)).length;
  if (layoutCount > 1) {
    throw new MultipleBackupsError(layoutCount);
  }
  return layoutEntry;
}

function assertSizeLimits(entries: readonly ZipEntry[], layoutEntry: ZipEntry): void {
  if (layoutEntry.sizeBytes > MAX_LAYOUT_JSON_BYTES) {
    throw new ArchiveLimitError('layout', layoutEntry.sizeBytes);
  }
  const unpackedBytes = sumFileSizes(entries);
  if (unpackedBytes > MAX_UNPACKED_ARCHIVE_BYTES) {
    throw new ArchiveLimitError('archive', unpackedBytes);
  }
}

async function indexFileEntries(entries: readonly ZipEntry[], layoutEntry: ZipEntry): Promise<Map<string, ZipEntry>> {
  const prefix = layoutEntry.name.slice(0, -LAYOUT_ENTRY_NAME.length).toLowerCase() + FILES_DIRECTORY_NAME;
  const entriesByReference = new Map<string, ZipEntry>();
  await visitInSlices(entries, (entry) => {
    const name = entry.name.toLowerCase();
    const reference = name.startsWith(prefix) ? parseAppFileName(name.slice(prefix.length)) : null;
    if (reference !== null) {
      entriesByReference.set(reference, entry);
    }
  });
  return entriesByReference;
}

/** On the phone, `TextDecoder` is a JavaScript polyfill, too slow for one call. It drops a byte order mark. */
async function decodeLayoutText(chunks: readonly Uint8Array[], signal?: AbortSignal): Promise<string> {
  const yieldIfDue = createYieldPoint(signal);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const slices = chunks.flatMap((chunk) => [...sliceBytes(chunk, DECODE_SLICE_BYTES)]);
  const parts: string[] = [];
  for (const [index, slice] of slices.entries()) {
    try {
      parts.push(decoder.decode(slice, { stream: index < slices.length - 1 }));
    } catch {
      throw new InvalidLayoutError(null);
    }
    await yieldIfDue();
  }
  return parts.join('');
}

/** The text is as large as its parsed value, and is released when this returns, before validation allocates more. */
async function readLayoutJson(zip: ZipSource, entry: ZipEntry, options: LongTaskOptions): Promise<unknown> {
  const text = await decodeLayoutText(await readVerifiedEntry(zip, entry, options), options.signal);
  await waitForNextTask();
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidLayoutError(null);
  }
}

/** Validates the archive's structure, its limits and layout.json. App files are verified when they are extracted. */
export async function readBackupArchive(zip: ZipSource, options: LongTaskOptions = {}): Promise<BackupArchive> {
  const entries = await readZipEntries(zip.source, options.signal);
  const layoutEntry = findLayoutEntry(entries);
  assertSizeLimits(entries, layoutEntry);
  const json = await readLayoutJson(zip, layoutEntry, createPhaseOptions(options, 0, 20));
  await waitForNextTask();
  return {
    layout: await parseLayout(json, createPhaseOptions(options, 20, 100)),
    entriesByReference: await indexFileEntries(entries, layoutEntry),
  };
}
