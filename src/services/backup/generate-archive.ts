import { getFileEntryName, LAYOUT_ENTRY_NAME } from '@/domain/backup/backup-archive';
import { readChunks, sumChunkLengths, sumFileSizes } from '@/domain/byte-streams';
import type { LongTaskOptions } from '@/domain/long-task';
import { generateZipChunks, type ZipInput } from '@/domain/zip/generate-zip-chunks';
import type { StoredAppFile } from '@/ports/app-files';
import type { Dependencies } from '@/ports/dependencies';

type ArchiveDependencies = Pick<Dependencies, 'appFiles' | 'byteCodec'>;

type ArchiveContent = { layoutChunks: Uint8Array[]; files: StoredAppFile[] };

async function* listZipInputs(
  { appFiles, byteCodec }: ArchiveDependencies,
  { layoutChunks, files }: ArchiveContent,
  { onProgress }: LongTaskOptions,
): AsyncGenerator<ZipInput> {
  const layoutBytes = sumChunkLengths(layoutChunks);
  const totalCount = layoutBytes + sumFileSizes(files);
  let completedCount = 0;

  async function* trackChunks(chunks: ZipInput['chunks']): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      yield chunk;
      completedCount += chunk.length;
      onProgress?.({ completedCount, totalCount });
    }
  }

  async function* readFile(reference: string): AsyncGenerator<Uint8Array> {
    const reader = await appFiles.openReader(reference);
    try {
      yield* trackChunks(readChunks(reader));
    } finally {
      await reader.close();
    }
  }

  yield {
    name: LAYOUT_ENTRY_NAME,
    method: 'deflate',
    crc32: await byteCodec.computeCrc32(layoutChunks),
    sizeBytes: layoutBytes,
    chunks: trackChunks(layoutChunks),
  };
  for (const { reference, sizeBytes } of files) {
    const crc32 = await appFiles.computeCrc32(reference);
    yield { name: getFileEntryName(reference), method: 'store', crc32, sizeBytes, chunks: readFile(reference) };
  }
}

/** The bytes of a backup zip. Images and documents are compressed already, so they are stored as they are. */
export function generateArchive(
  dependencies: ArchiveDependencies,
  content: ArchiveContent,
  options: LongTaskOptions,
): AsyncGenerator<Uint8Array> {
  return generateZipChunks(dependencies.byteCodec, listZipInputs(dependencies, content, options), options.signal);
}
