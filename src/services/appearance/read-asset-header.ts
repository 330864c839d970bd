import { AssetTooLargeError } from '@/domain/appearance/asset-errors';
import { ASSET_HEADER_LENGTH } from '@/domain/appearance/asset-formats';
import { readAndClose } from '@/domain/byte-streams';
import { MAX_PICKED_ASSET_BYTES } from '@/domain/limits';
import type { FileStreams } from '@/ports/file-streams';

/** The first bytes of a picked image or font. A file's name and MIME type prove nothing about its content. */
export async function readAssetHeader(
  fileStreams: FileStreams,
  uri: string,
): Promise<{ header: Uint8Array; sizeBytes: number }> {
  const reader = await fileStreams.openReader(uri);
  return readAndClose(reader, async () => {
    if (reader.sizeBytes > MAX_PICKED_ASSET_BYTES) {
      throw new AssetTooLargeError(reader.sizeBytes);
    }
    return { header: await reader.readBytes(0, ASSET_HEADER_LENGTH), sizeBytes: reader.sizeBytes };
  });
}
