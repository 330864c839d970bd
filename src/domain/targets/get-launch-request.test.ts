import { createItem } from '../create-item';
import type { ItemDraft } from '../item';
import { getLaunchRequest, type LaunchRequest } from './get-launch-request';
import { InvalidTargetError } from './is-valid-target';

function getRequest(draft: Omit<ItemDraft, 'name'>) {
  return getLaunchRequest(
    createItem({ name: 'Item', ...draft }, { id: 'a', parentId: 'b', sortIndex: 0, createdAt: 0 }),
  );
}

test.each<[Omit<ItemDraft, 'name'>, LaunchRequest]>([
  [{ type: 'folder' }, { kind: 'folder', folderId: 'a' }],
  [
    { type: 'app', target: 'com.a', profileId: '10' },
    { kind: 'app', packageName: 'com.a', profileId: '10' },
  ],
  [
    { type: 'app', target: 'com.a', isInstalled: false },
    { kind: 'url', url: 'https://play.google.com/store/apps/details?id=com.a' },
  ],
  [
    { type: 'bookmark', target: 'HTTPS://Example.com/A' },
    { kind: 'url', url: 'https://Example.com/A' },
  ],
  [
    { type: 'video', target: 'abc123XYZ00' },
    { kind: 'url', url: 'https://www.youtube.com/watch?v=abc123XYZ00' },
  ],
  [
    { type: 'file', target: 'file:///sdcard/a' },
    { kind: 'file', target: 'file:///sdcard/a', mimeType: null },
  ],
])('launches %j', (draft, expectedRequest) => {
  expect(getRequest(draft)).toEqual(expectedRequest);
});

test('refuses a target outside the allowlist', () => {
  expect(() => getRequest({ type: 'bookmark', target: 'javascript:alert(1)' })).toThrow(InvalidTargetError);
});
