import { selectUsedAppFiles } from '@/database/select-used-app-files';
import type { Dependencies } from '@/ports/dependencies';

type CleanupDependencies = Pick<Dependencies, 'appFiles' | 'database'>;

/** Other work may have stored the same content meanwhile. */
async function deleteUnlessUsed({ appFiles, database }: CleanupDependencies, references: string[]): Promise<void> {
  const usedReferences = await database.runTransaction(selectUsedAppFiles);
  for (const reference of references.filter((candidate) => !usedReferences.has(candidate))) {
    await appFiles.deleteFile(reference);
  }
}

/**
 * Runs `work`, which stores the app files that `listReferences` returns. If it fails, it can have filled the disk, so the
 * files that are new do not wait for the cleanup task.
 */
export async function deleteNewFilesOnFailure<Result>(
  dependencies: CleanupDependencies,
  listReferences: () => string[],
  work: () => Promise<Result>,
): Promise<Result> {
  const existingReferences = new Set((await dependencies.appFiles.listFiles()).map((file) => file.reference));
  try {
    return await work();
  } catch (error) {
    const newReferences = listReferences().filter((reference) => !existingReferences.has(reference));
    // The user needs the reason why the work failed, not why its cleanup did.
    await Promise.allSettled([deleteUnlessUsed(dependencies, newReferences)]);
    throw error;
  }
}
