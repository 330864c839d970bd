import { readBackupArchive, type BackupArchive } from '@/domain/backup/backup-archive';
import { InsufficientSpaceError } from '@/domain/backup/backup-errors';
import type { Layout } from '@/domain/backup/layout';
import { collectReferences, dropMissingFiles } from '@/domain/backup/layout-references';
import { matchInstalledApps } from '@/domain/backup/match-installed-apps';
import { readAndClose, sumFileSizes, type FileReader } from '@/domain/byte-streams';
import type { LongTaskOptions } from '@/domain/long-task';
import type { ZipEntry } from '@/domain/zip/read-zip-entries';
import type { Dependencies } from '@/ports/dependencies';

import { assertPro } from '../pro/assert-pro';

/** Providers disagree on the type of a zip, and the picker disables a file whose type is not listed. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/x-zip',
  'application/octet-stream',
];

export type PreviewDependencies = Pick<Dependencies, 'appFiles' | 'byteCodec' | 'installedApps'>;

/** A validated backup, adapted to this phone and not applied yet. */
export type PreparedImport = {
  layout: Layout;
  /** The archive's files that the layout uses. */
  fileEntries: (ZipEntry & { reference: string })[];
  /** Icons, thumbnails, backgrounds and fonts that are neither in the archive nor on this phone. */
  missingFileCount: number;
};

export type ImportPreview = PreparedImport & { uri: string; fileName: string };

async function adaptToDevice(
  { appFiles, installedApps }: PreviewDependencies,
  { layout, entriesByReference }: BackupArchive,
  signal?: AbortSignal,
): Promise<PreparedImport> {
  const references = await collectReferences(layout, signal);
  const storedReferences = new Set((await appFiles.listFiles()).map((file) => file.reference));
  const fileEntries = [...references.appFiles].flatMap((reference) => {
    const entry = entriesByReference.get(reference);
    return entry === undefined ? [] : [{ ...entry, reference }];
  });
  const requiredBytes = sumFileSizes(fileEntries.filter((entry) => !storedReferences.has(entry.reference)));
  const freeBytes = await appFiles.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }

  const missingReferences = new Set(
    [...references.appearanceFiles].filter(
      (reference) => !entriesByReference.has(reference) && !storedReferences.has(reference),
    ),
  );
  const completeLayout = await dropMissingFiles(layout, missingReferences);
  // A failed or empty scan proves nothing: the shortcuts stay installed until the next scan corrects them.
  const apps = await installedApps.listApps().catch(() => []);
  const items = apps.length === 0 ? completeLayout.items : await matchInstalledApps(completeLayout.items, apps);
  return { layout: { ...completeLayout, items }, fileEntries, missingFileCount: missingReferences.size };
}

/** Closes `reader`. */
export function prepareImport(
  dependencies: PreviewDependencies,
  reader: FileReader,
  options: LongTaskOptions,
): Promise<PreparedImport> {
  return readAndClose(reader, async () => {
    const archive = await readBackupArchive({ source: reader, byteCodec: dependencies.byteCodec }, options);
    return adaptToDevice(dependencies, archive, options.signal);
  });
}

/** Lets the user pick a backup and reads it, changing nothing. Resolves to `null` when the picker is cancelled. */
export async function previewImport(
  dependencies: PreviewDependencies & Pick<Dependencies, 'database' | 'documentPicker' | 'fileStreams'>,
  options: LongTaskOptions = {},
): Promise<ImportPreview | null> {
  await assertPro(dependencies.database, 'import');
  const [file] = await dependencies.documentPicker.pickFiles({ mimeTypes: ZIP_MIME_TYPES });
  if (file === undefined) {
    return null;
  }
  const preparedImport = await prepareImport(
    dependencies,
    await dependencies.fileStreams.openReader(file.uri),
    options,
  );
  return { ...preparedImport, uri: file.uri, fileName: file.displayName };
}
