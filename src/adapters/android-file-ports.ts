import type { Dependencies } from '@/ports/dependencies';

import { createAppFiles } from './file-io/create-app-files';
import { createFileStreams } from './file-io/create-file-streams';
import { requireFileIo } from '../../modules/file-io/require-file-io';

export function createAndroidFilePorts(): Pick<Dependencies, 'appFiles' | 'fileStreams'> {
  const fileIo = requireFileIo();
  return { appFiles: createAppFiles(fileIo), fileStreams: createFileStreams(fileIo) };
}
