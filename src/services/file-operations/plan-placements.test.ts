import type { FileEntry } from '@/domain/files/file-entry';
import { createTestDependencies } from '@test/support/create-test-dependencies';

import { planPlacements } from './plan-placements';

/** A directory named "A" of a provider whose document ids reveal no path. */
function createOpaqueDirectory(documentId: number): FileEntry {
  const uri = `content://cloud.example/tree/0/document/${documentId}`;
  return { uri, name: 'A', isDirectory: true, sizeBytes: null, modifiedAt: null, mimeType: null };
}

const DESTINATION_URI = 'content://cloud.example/tree/0';
const EXISTING = createOpaqueDirectory(1);
const SOURCE = createOpaqueDirectory(2);

test.each([
  ['keeps a directory that contains the source', [SOURCE], { name: 'A (1)', existingEntry: null }],
  ['merges into any other directory', [], { name: 'A', existingEntry: EXISTING }],
])('with opaque URIs, Replace %s', async (_description, children, expectedPlacement) => {
  const { deviceStorage } = await createTestDependencies();
  const entriesByUri = { [DESTINATION_URI]: [EXISTING], [EXISTING.uri]: children };
  deviceStorage.listDirectory = async (uri) => entriesByUri[uri] ?? [];

  const plans = await planPlacements(deviceStorage, {
    entries: [SOURCE],
    destinationUri: DESTINATION_URI,
    mode: 'move',
    resolveConflict: async () => ({ choice: 'replace', appliesToAll: false }),
  });

  expect(plans).toMatchObject([{ placement: expectedPlacement }]);
});
