import { FolderNotFoundError } from '@/domain/errors';
import { InvalidGridSizeError } from '@/domain/home-screen/widget-settings';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { createTestDependencies } from '@test/support/create-test-dependencies';
import { placeWidget } from '@test/support/home-screen';

test.each([{ columnCount: 0 }, { columnCount: 7 }, { rowCount: 7 }, { rowCount: 1.5 }])(
  'rejects %j',
  async (changes) => {
    const saving = placeWidget(await createTestDependencies(), ROOT_FOLDER_ID, changes);

    await expect(saving).rejects.toBeInstanceOf(InvalidGridSizeError);
  },
);

test('rejects a folder that does not exist', async () => {
  const saving = placeWidget(await createTestDependencies(), 'deleted-folder');

  await expect(saving).rejects.toBeInstanceOf(FolderNotFoundError);
});
