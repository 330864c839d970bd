import { isValidTarget } from './is-valid-target';

test.each([
  ['folder', ''],
  ['app', 'com.example.app_2'],
  ['bookmark', 'HTTPS://example.com/a?b#c'],
  ['shared', 'geo:38.7,-9.1'],
  ['video', 'abc123XYZ00'],
  ['video', 'https://vimeo.com/1'],
  ['document', 'content://com.android.providers.downloads.documents/document/7'],
  ['document', 'appfile:55a54008ad1ba589aa210d2629c1df41.pdf'],
  ['file', 'file:///storage/1A2B-3C4D/a..b.txt'],
] as const)('accepts the %s target "%s"', (type, target) => {
  expect(isValidTarget(type, target)).toBe(true);
});

test.each([
  ['folder', 'https://example.com/'],
  ['app', 'example'],
  ['bookmark', 'javascript:alert(1)'],
  ['bookmark', 'intent://scan/#Intent;end'],
  ['shared', 'file:///sdcard/a.txt'],
  ['video', 'short'],
  ['document', 'https://example.com/a.pdf'],
  ['document', 'content://app.homeorganizer.targets/app-files/a.pdf'],
  ['document', 'content://0@app.homeorganizer.targets/app-files/a.pdf'],
  ['file', 'file:///data/user/0/app.homeorganizer/files/library.db'],
  ['file', 'file:///storage/../data/library.db'],
  ['file', 'file:///storage/emulated%2F%2e%2e%2Fdata'],
] as const)('rejects the %s target "%s"', (type, target) => {
  expect(isValidTarget(type, target)).toBe(false);
});
