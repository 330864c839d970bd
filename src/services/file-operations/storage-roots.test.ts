import { createTestDependencies } from '@test/support/create-test-dependencies';
import { getUri } from '@test/support/files';

import { findDirectoryName } from './storage-roots';

test.each([
  ['card', 'SD card'],
  ['Documents', 'Documents'],
])('the granted directory %s is named %s', async (path, expectedName) => {
  const { deviceStorage, documentPicker } = await createTestDependencies();
  documentPicker.setPickedDirectory(getUri(path));
  const { uri } = await documentPicker.pickDirectory();

  expect(await findDirectoryName(deviceStorage, uri)).toBe(expectedName);
});
