import { migrateDatabase } from '@/database/migrate-database';
import type { SqlDatabase } from '@/ports/sql-database';

import { createTestDatabase } from './create-test-database';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeDevice } from '../../dev/fakes/fake-device';
import { createFakeIdGenerator } from '../../dev/fakes/fake-id-generator';

export type TestDependencies = Awaited<ReturnType<typeof createTestDependencies>>;

/** A migrated database on a fake phone. Give a second phone another `idSeed`. */
export async function createTestDependencies({
  idSeed = 1,
  database = createTestDatabase(),
}: { idSeed?: number; database?: SqlDatabase } = {}) {
  const clock = createFakeClock();
  await migrateDatabase(database);
  return {
    ...createFakeDevice(clock),
    clock,
    database,
    idGenerator: createFakeIdGenerator(idSeed),
    configuration: { version: '1.0.0', helpVideoBaseUrl: null, wallpaperColor: null },
  };
}
