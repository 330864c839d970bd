import { selectSettings } from '@/database/settings';
import { ProRequiredError } from '@/domain/errors';
import type { SqlReader } from '@/ports/sql-database';

/** The Pro gate of every service. It trusts the cached `isPro`, so it works offline. */
export async function assertPro(reader: SqlReader, feature: 'export' | 'import' | 'animatedBackground'): Promise<void> {
  const { isPro } = await selectSettings(reader);
  if (!isPro) {
    throw new ProRequiredError(feature);
  }
}
