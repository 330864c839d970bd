import { ArchiveLimitError } from './backup-errors';
import { isEmbeddedIcon, ITEM_DEFAULTS, LAYOUT_VERSION, type Layout } from './layout';
import { APPLICATION_ID } from '../application-id';
import { joinChunks, sumChunkLengths } from '../byte-streams';
import { DEFAULT_FOLDER_STYLE } from '../folder-style';
import type { Item } from '../item';
import { createYieldPoint, splitIntoBatches, type LongTaskOptions } from '../long-task';

/** Each chunk costs three native calls: one each for the checksum, the compression and the write. */
const LINES_PER_CHUNK = 250;
const SEPARATOR = ',\n';
const DOCUMENT_END = ']}\n';

type SerializedLayout = {
  /** layout.json in UTF-8. */
  chunks: Uint8Array[];
  /** The distinct embedded icons that did not fit. Their links show a monogram after an import. */
  omittedIconCount: number;
};

function omitDefaults(fields: Record<string, unknown>, defaults: Record<string, unknown>): Record<string, unknown> {
  const record: Record<string, unknown> = {};
  for (const name in fields) {
    if (fields[name] !== defaults[name]) {
      record[name] = fields[name];
    }
  }
  return record;
}

function createItemRecord(item: Item, iconIndexes: Map<string, number>): object {
  const { embeddedIcon, folderStyle } = item;
  const record = omitDefaults(item, ITEM_DEFAULTS);
  // JSON.stringify skips undefined values.
  record.isInstalled = undefined;
  record.embeddedIcon = undefined;
  record.updatedAt = item.updatedAt === item.createdAt ? undefined : item.updatedAt;
  record.folderStyle = folderStyle === null ? undefined : omitDefaults(folderStyle, DEFAULT_FOLDER_STYLE);
  if (embeddedIcon !== null && isEmbeddedIcon(embeddedIcon)) {
    iconIndexes.set(embeddedIcon, iconIndexes.get(embeddedIcon) ?? iconIndexes.size);
    record.embeddedIconIndex = iconIndexes.get(embeddedIcon);
  }
  return record;
}

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** The elements of a JSON array, one a line. */
async function encodeElements<Value>(
  values: readonly Value[],
  createRecord: (value: Value) => unknown,
  { signal, onProgress }: LongTaskOptions,
): Promise<Uint8Array[]> {
  const yieldIfDue = createYieldPoint(signal);
  const batches = splitIntoBatches(values, LINES_PER_CHUNK);
  const chunks: Uint8Array[] = [];
  for (const batch of batches) {
    const lines = batch.map((value) => JSON.stringify(createRecord(value)));
    chunks.push(encodeText((chunks.length === 0 ? '' : SEPARATOR) + lines.join(SEPARATOR)));
    onProgress?.({ completedCount: chunks.length, totalCount: batches.length });
    await yieldIfDue();
  }
  return chunks;
}

/** The leading `icons` that fit in `maxSizeBytes`, as the elements of a JSON array. */
async function encodeIcons(
  icons: readonly string[],
  maxSizeBytes: number,
  signal?: AbortSignal,
): Promise<SerializedLayout> {
  const yieldIfDue = createYieldPoint(signal);
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  let omittedIconCount = 0;
  for (const batch of splitIntoBatches(icons, LINES_PER_CHUNK)) {
    const lines: Uint8Array[] = [];
    for (const icon of batch) {
      const line = encodeText((sizeBytes === 0 ? '' : SEPARATOR) + JSON.stringify(icon));
      sizeBytes += line.length;
      if (sizeBytes <= maxSizeBytes) {
        lines.push(line);
      } else {
        omittedIconCount++;
      }
    }
    chunks.push(joinChunks(lines));
    await yieldIfDue();
  }
  return { chunks, omittedIconCount };
}

/** Embedded icons come last, so that a library with too many of them still yields a file that can be imported. */
export async function serializeLayout(
  layout: Layout,
  maxSizeBytes: number,
  options: LongTaskOptions = {},
): Promise<SerializedLayout> {
  const { signal } = options;
  const { createdAt, settings } = layout;
  const header = JSON.stringify({ application: APPLICATION_ID, version: LAYOUT_VERSION, createdAt, settings });
  const iconIndexes = new Map<string, number>();
  const chunks = [
    encodeText(`${header.slice(0, -1)},\n"items":[\n`),
    ...(await encodeElements(layout.items, (item) => createItemRecord(item, iconIndexes), options)),
    encodeText('],\n"playlistLinks":['),
    ...(await encodeElements(layout.playlistLinks, (link) => link, { signal })),
    encodeText('],\n"playlistEntries":['),
    ...(await encodeElements(layout.playlistEntries, (entry) => entry, { signal })),
    encodeText('],\n"embeddedIcons":['),
  ];
  const sizeBytes = sumChunkLengths(chunks) + DOCUMENT_END.length;
  if (sizeBytes > maxSizeBytes) {
    throw new ArchiveLimitError('layout', sizeBytes);
  }
  const icons = await encodeIcons([...iconIndexes.keys()], maxSizeBytes - sizeBytes, signal);
  return { chunks: [...chunks, ...icons.chunks, encodeText(DOCUMENT_END)], omittedIconCount: icons.omittedIconCount };
}
