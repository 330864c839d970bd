import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getGrantedUris, writeFiles } from '@test/support/files';

import { grantDirectory, GrantLimitError } from './grant-directory';
import { FileOutsideDirectoryError, pickFileLinks } from './pick-file-links';

const TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  writeFiles(dependencies, { 'Documents/a.pdf': '1', 'Documents/b.pdf': '2', 'Download/c.pdf': '3' });
});

async function pickTargets({ acceptsDirectory }: { acceptsDirectory: boolean }) {
  const links = await pickFileLinks(dependencies, {
    mimeTypes: ['*/*'],
    confirmDirectoryGrant: async () => acceptsDirectory,
  });
  return links.map((link) => link.target);
}

test('yields a target that is readable after a reboot', async () => {
  dependencies.documentPicker.queueStoredFiles(['Documents/a.pdf']);
  const [target = ''] = await pickTargets({ acceptsDirectory: false });

  dependencies.uriGrants.clearTemporaryGrants();

  expect(await dependencies.deviceStorage.getEntry(target)).toMatchObject({ name: 'a.pdf' });
});

describe('when one more document fits below the grant limit', () => {
  beforeEach(() => dependencies.uriGrants.setMaxGrantCount(17));

  test('links two documents through their directory', async () => {
    dependencies.documentPicker.queueStoredFiles(['Documents/a.pdf', 'Documents/b.pdf']);

    expect(await pickTargets({ acceptsDirectory: true })).toEqual([
      `${TREE_URI}/document/primary%3ADocuments%2Fa.pdf`,
      `${TREE_URI}/document/primary%3ADocuments%2Fb.pdf`,
    ]);
  });

  test('persists only the grant of that directory', async () => {
    dependencies.documentPicker.queueStoredFiles(['Documents/a.pdf', 'Documents/b.pdf']);

    await pickTargets({ acceptsDirectory: true });

    expect(await getGrantedUris(dependencies)).toEqual([TREE_URI]);
  });

  test('persists nothing when the user declines the directory', async () => {
    dependencies.documentPicker.queueStoredFiles(['Documents/a.pdf', 'Documents/b.pdf']);

    await pickTargets({ acceptsDirectory: false });

    expect(await getGrantedUris(dependencies)).toEqual([]);
  });

  test('uses a directory that is already granted without asking', async () => {
    await grantDirectory(dependencies);
    dependencies.documentPicker.queueStoredFiles(['Documents/a.pdf']);

    expect(await pickTargets({ acceptsDirectory: false })).toEqual([
      `${TREE_URI}/document/primary%3ADocuments%2Fa.pdf`,
    ]);
  });

  test('rejects a document outside the chosen directory', async () => {
    dependencies.documentPicker.queueStoredFiles(['Documents/a.pdf', 'Download/c.pdf']);

    await expect(pickTargets({ acceptsDirectory: true })).rejects.toBeInstanceOf(FileOutsideDirectoryError);
  });

  test('does not take another file of the same name for the picked one', async () => {
    dependencies.documentPicker.queueFiles([
      { name: 'a.pdf', content: 'longer' },
      { name: 'b.pdf', content: '2' },
    ]);

    await expect(pickTargets({ acceptsDirectory: true })).rejects.toMatchObject({ displayName: 'a.pdf' });
  });
});

test('refuses a directory whose grant would evict an older one', async () => {
  dependencies.uriGrants.setMaxGrantCount(1);
  await dependencies.uriGrants.persistGrant('content://cloud.example/document/1');

  await expect(grantDirectory(dependencies)).rejects.toBeInstanceOf(GrantLimitError);
});
