import { ROOT_FOLDER_ID } from '@/domain/item';
import { listShareEntries } from '@/domain/share/list-share-entries';
import { saveShare } from '@/services/share/save-share';
import { createProDependencies, exportArchive, importArchive, readLibrary } from '@test/support/backups';

test.each([
  ['a NUL character', 'a\u0000b.pdf'],
  ['half of a surrogate pair', 'a\ud83d.pdf'],
  ['a line separator', 'a\u2028b.pdf'],
  ['a byte order mark alone', '\ufeff.pdf'],
  ['path separators', '../..\\a.p/df'],
  ['JSON and SQL syntax', `"}]'; $rows --.pdf`],
  ['nothing', ''],
])('a shared file whose name has %s survives an export and import', async (_description, displayName) => {
  const [source, destination] = [await createProDependencies(1), await createProDependencies(2)];
  source.shareIntentSource.sendShare({ files: [{ displayName, content: 'pdf' }] });
  const entries = (await source.shareIntentSource.listPendingShares()).flatMap(listShareEntries);
  await saveShare(source, { entries, destinationId: ROOT_FOLDER_ID });

  await importArchive(destination, await exportArchive(source));

  expect(await readLibrary(destination)).toEqual(await readLibrary(source));
});
