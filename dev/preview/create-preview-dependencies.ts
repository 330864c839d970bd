import { createExpoSqlDatabase } from '@/adapters/expo-sql-database';
import { RANDOM_ID_GENERATOR } from '@/adapters/random-id-generator';
import { SYSTEM_CLOCK } from '@/adapters/system-clock';
import type { Dependencies } from '@/ports/dependencies';

import { createBrowserAppFiles } from './browser-app-files';
import { createBrowserFilePorts } from './browser-file-ports';
import { persistDevice } from './persist-device';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';

export type PreviewDependencies = Dependencies & FakeDevice;

/** The real database, clock and ids on a fake phone. */
export async function createPreviewDependencies(): Promise<PreviewDependencies> {
  const device = createFakeDevice(SYSTEM_CLOCK);
  await persistDevice(device);
  return {
    ...device,
    ...(await createBrowserFilePorts(device)),
    appFiles: createBrowserAppFiles(device),
    database: createExpoSqlDatabase(),
    idGenerator: RANDOM_ID_GENERATOR,
    configuration: {
      version: '1.0.0',
      helpVideoBaseUrl: new URL('/help', location.href).href,
      wallpaperColor: new URLSearchParams(location.search).get('wallpaperColor'),
    },
  };
}
