import type { ByteCodec } from '@/domain/zip/byte-codec';

import { createByteCodec } from './create-byte-codec';
import { requireByteCodecModule } from '../../modules/byte-codec/byte-codec-module';

export function createAndroidByteCodec(): ByteCodec {
  return createByteCodec(requireByteCodecModule());
}
