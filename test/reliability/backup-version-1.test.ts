import { readFileSync } from 'node:fs';

import { createProDependencies, importArchive, readLibrary } from '@test/support/backups';

// Users hold files like this one, so neither fixture may change. A new format version gets its own directory.
const ARCHIVE = new Uint8Array(readFileSync('test/fixtures/version-1/backup.zip'));
const EXPECTED_LIBRARY = JSON.parse(readFileSync('test/fixtures/version-1/backup-contents.json', 'utf8'));

test('a backup of format version 1 opens with every field and file', async () => {
  const dependencies = await createProDependencies();

  await importArchive(dependencies, ARCHIVE);

  expect(await readLibrary(dependencies)).toMatchObject(EXPECTED_LIBRARY);
});
