import { getAppFolderKey } from '@/domain/default-folders/default-folder';
import { SUGGESTED_APPS } from '@/domain/default-folders/suggested-apps';
import { TODOIST, UNKNOWN, WHATSAPP } from '@test/support/default-folders';

test.each([
  [WHATSAPP.packageName, 'game', 'social'],
  [TODOIST.packageName, null, 'tools'],
  [UNKNOWN.packageName, 'game', 'games'],
  [UNKNOWN.packageName, null, 'other'],
])('%s with the Android category %s belongs in %s', (packageName, category, expectedKey) => {
  expect(getAppFolderKey({ packageName, category })).toBe(expectedKey);
});

test('the package table knows every suggested app', () => {
  expect(SUGGESTED_APPS.map((app) => getAppFolderKey({ ...app, category: null }))).not.toContain('other');
});
