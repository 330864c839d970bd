import fc from 'fast-check';

import { createFolderLink, createItemLink, SEARCH_LINK } from './create-links';
import { getLinkRoute } from './get-link-route';

const FOLDER_ID = '0a1b2c3d-0000-4000-8000-00000000000f';
const ITEM_ID = '11111111-0000-4000-8000-000000000002';

test.each([
  [createFolderLink(FOLDER_ID), `/folder/${FOLDER_ID}`],
  [`homeorganizer:///folder/${FOLDER_ID}/`, `/folder/${FOLDER_ID}`],
  [createFolderLink(FOLDER_ID).toUpperCase(), `/folder/${FOLDER_ID}`],
  [createItemLink(FOLDER_ID, ITEM_ID), `/folder/${FOLDER_ID}?itemId=${ITEM_ID}`],
  [SEARCH_LINK, '/search'],
  ['homeorganizer://widget/12', '/widget-config?widgetId=12&origin=launcher'],
])('routes %s', (url, expectedRoute) => {
  expect(getLinkRoute(url)).toBe(expectedRoute);
});

test.each([
  '',
  '/backup',
  'homeorganizer://',
  'homeorganizer://backup?action=import',
  'homeorganizer://_sitemap',
  'homeorganizer://folder',
  'homeorganizer://folder/%E0%A4%A',
  `homeorganizer://folder/${FOLDER_ID}/../../trash`,
  `homeorganizer://folder/${FOLDER_ID}?action=delete`,
  `homeorganizer://folder/${FOLDER_ID}\n`,
  'homeorganizer://widget/-1',
  'homeorganizer://widget/1?folderId=2',
  `https://example.com/folder/${FOLDER_ID}`,
  'app.homeorganizer:/oauth2redirect?code=abc&state=def',
])('rejects %j', (url) => {
  expect(getLinkRoute(url)).toBeNull();
});

test('yields only allowlisted routes for any sequence of link fragments', () => {
  const fragment = fc.oneof(
    fc.constantFrom('folder/', '/item/', 'widget/', 'search', 'settings', '7', '/', '..', '?', '#', '%', FOLDER_ID),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 4 }), (fragments) => {
      expect(getLinkRoute(`homeorganizer://${fragments.join('')}`) ?? 'rejected').toMatch(
        /^(rejected|\/search|\/folder\/[\da-f-]{36}(\?itemId=[\da-f-]{36})?|\/widget-config\?widgetId=\d+&origin=launcher)$/,
      );
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
