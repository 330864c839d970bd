import { format } from 'date-fns/format';

import { ArchiveLimitError } from '@/domain/backup/backup-errors';
import { generateBookmarkHtml, isLink } from '@/domain/backup/generate-bookmark-html';
import { countLayoutItems } from '@/domain/backup/layout';
import { collectReferences } from '@/domain/backup/layout-references';
import { serializeLayout } from '@/domain/backup/serialize-layout';
import { sumFileSizes, writeChunks } from '@/domain/byte-streams';
import { MAX_LAYOUT_JSON_BYTES, MAX_UNPACKED_ARCHIVE_BYTES } from '@/domain/limits';
import { createPhaseOptions, type LongTaskOptions } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';

import { generateArchive } from './generate-archive';
import { readLayout } from './read-layout';
import { assertPro } from '../pro/assert-pro';

export type ExportDependencies = Pick<Dependencies, 'appFiles' | 'byteCodec' | 'clock' | 'database' | 'fileStreams'>;
type PickerDependencies = ExportDependencies & Pick<Dependencies, 'documentPicker'>;

export type ExportResult = { itemCount: number; sizeBytes: number; omittedIconCount: number };

export function getExportFileName(time: number, extension: string): string {
  return `home-organizer-${format(time, 'yyyy-MM-dd-HHmmss')}.${extension}`;
}

/** A partly written export would look like a backup, so a failure deletes the document. */
async function deleteOnFailure<Result>(
  { fileStreams }: ExportDependencies,
  uri: string,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    // Some providers cannot delete, which must not replace the original error.
    await fileStreams.deleteFile(uri).catch(() => undefined);
    throw error;
  }
}

/** Writes a full backup to the existing document `uri`. It refuses what an import would refuse. */
export function writeExport(
  dependencies: ExportDependencies,
  uri: string,
  options: LongTaskOptions = {},
): Promise<ExportResult> {
  const { appFiles, fileStreams } = dependencies;
  return deleteOnFailure(dependencies, uri, async () => {
    const layout = await readLayout(dependencies, options.signal);
    const references = await collectReferences(layout, options.signal);
    const files = (await appFiles.listFiles()).filter((file) => references.appFiles.has(file.reference));
    const remainingBytes = MAX_UNPACKED_ARCHIVE_BYTES - sumFileSizes(files);
    if (remainingBytes <= 0) {
      throw new ArchiveLimitError('archive', sumFileSizes(files));
    }
    const { chunks: layoutChunks, omittedIconCount } = await serializeLayout(
      layout,
      Math.min(MAX_LAYOUT_JSON_BYTES, remainingBytes),
      createPhaseOptions(options, 0, 40),
    );
    const chunks = generateArchive(dependencies, { layoutChunks, files }, createPhaseOptions(options, 40, 100));
    const sizeBytes = await writeChunks(await fileStreams.openWriter(uri), chunks);
    return { itemCount: countLayoutItems(layout), sizeBytes, omittedIconCount };
  });
}

async function pickDestination(
  { clock, database, documentPicker }: PickerDependencies,
  { extension, mimeType }: { extension: string; mimeType: string },
): Promise<string | null> {
  await assertPro(database, 'export');
  return documentPicker.createDocument({ fileName: getExportFileName(clock.getTime(), extension), mimeType });
}

/** Resolves to `null` when the user cancels the picker. */
export async function exportLayout(
  dependencies: PickerDependencies,
  options: LongTaskOptions = {},
): Promise<ExportResult | null> {
  const uri = await pickDestination(dependencies, { extension: 'zip', mimeType: 'application/zip' });
  return uri === null ? null : writeExport(dependencies, uri, options);
}

/** Resolves to `null` when the user cancels the picker. */
export async function exportBookmarks(
  dependencies: PickerDependencies,
  options: LongTaskOptions = {},
): Promise<{ linkCount: number } | null> {
  const uri = await pickDestination(dependencies, { extension: 'html', mimeType: 'text/html' });
  if (uri === null) {
    return null;
  }
  return deleteOnFailure(dependencies, uri, async () => {
    const { items } = await readLayout(dependencies, options.signal);
    await writeChunks(await dependencies.fileStreams.openWriter(uri), generateBookmarkHtml(items, options));
    return { linkCount: items.filter(isLink).length };
  });
}
