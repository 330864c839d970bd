import { getFileEntryName, LAYOUT_ENTRY_NAME } from '@/domain/backup/backup-archive';
import { readChunks, sumFileSizes } from '@/domain/byte-streams';
import type { LongTaskOptions } from '@/domain/long-task';
import { generateZipChunks, type ZipInput } from '@/domain/zip/generate-zip-chunks';
import type { AppFiles, StoredAppFile } from '@/ports/app-files';

/** Deflating a byte of layout.json takes about as long as copying this many bytes of a file. */
const LAYOUT_PROGRESS_WEIGHT = 20;

type ArchiveContent = { layoutChunks: Uint8Array[]; files: StoredAppFile[] };

async function* listZipInputs(
  appFiles: AppFiles,
  { layoutChunks, files }: ArchiveContent,
  { onProgress }: LongTaskOptions,
): AsyncGenerator<ZipInput> {
  const layoutBytes = layoutChunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const totalCount = layoutBytes * LAYOUT_PROGRESS_WEIGHT + sumFileSizes(files);
  let completedCount = 0;

  async function* trackChunks(chunks: ZipInput['chunks'], weight: number): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      yield chunk;
      completedCount += chunk.length * weight;
      onProgress?.({ completedCount, totalCount });
    }
  }

  async function* readFile(reference: string): AsyncGenerator<Uint8Array> {
    const reader = await appFiles.openReader(reference);
    try {
      yield* trackChunks(readChunks(reader), 1);
    } finally {
      await reader.close();
    }
  }

  yield { name: LAYOUT_ENTRY_NAME, method: 'deflate', chunks: trackChunks(layoutChunks, LAYOUT_PROGRESS_WEIGHT) };
  for (const { reference, sizeBytes } of files) {
    const crc32 = await appFiles.computeCrc32(reference);
    yield { name: getFileEntryName(reference), method: 'store', crc32, sizeBytes, chunks: readFile(reference) };
  }
}

/** The bytes of a backup zip. Images and documents are compressed already, so they are stored as they are. */
export function generateArchive(
  appFiles: AppFiles,
  content: ArchiveContent,
  options: LongTaskOptions,
): AsyncGenerator<Uint8Array> {
  return generateZipChunks(listZipInputs(appFiles, content, options), options.signal);
}
