import { selectUsedAppFiles } from '@/database/select-used-app-files';
import { HOUR_MS } from '@/domain/durations';
import type { Dependencies } from '@/ports/dependencies';

/** Allows for a clock correction between the launch and a later write. */
const CLOCK_MARGIN_MS = HOUR_MS;

/**
 * Deletes the app files that nothing references. A file that was stored since `launchedAt` stays, because an editor,
 * share or import may hold it unsaved for as long as the app runs.
 */
export async function deleteUnusedAppFiles(
  { appFiles, database }: Pick<Dependencies, 'appFiles' | 'database'>,
  launchedAt: number,
): Promise<void> {
  const usedReferences = await database.runTransaction(selectUsedAppFiles);
  await appFiles.deleteUnusedFiles({ usedReferences, storedBefore: launchedAt - CLOCK_MARGIN_MS });
}
