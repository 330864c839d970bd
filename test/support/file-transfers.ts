import type { LongTaskOptions } from '@/domain/long-task';
import type { ConflictResolver } from '@/services/file-operations/plan-placements';
import { transferEntries } from '@/services/file-operations/transfer-entries';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { getEntry, getUri } from '@test/support/files';

/** Two chunks of the fake's copy. */
export const LARGE_CONTENT = 'x'.repeat(300_000);

export const chooseReplace: ConflictResolver = async () => ({ choice: 'replace', appliesToAll: true });

export function runTransfer(
  dependencies: TestDependencies,
  mode: 'copy' | 'move',
  paths: string[],
  destinationPath: string,
  { resolveConflict = jest.fn(), ...options }: LongTaskOptions & { resolveConflict?: ConflictResolver } = {},
) {
  const entries = paths.map((path) => getEntry(dependencies, path));
  return transferEntries(
    dependencies,
    { mode, entries, destinationUri: getUri(destinationPath), resolveConflict },
    options,
  );
}
