import type { Dependencies } from '@/ports/dependencies';

import { createAppFiles } from './file-io/create-app-files';
import { createFileStreams } from './file-io/create-file-streams';
import { requireFileIoModule } from '../../modules/file-io/file-io-module';

export function createAndroidFilePorts(): Pick<Dependencies, 'appFiles' | 'fileStreams'> {
  const fileIo = requireFileIoModule();
  return { appFiles: createAppFiles(fileIo), fileStreams: createFileStreams(fileIo) };
}
