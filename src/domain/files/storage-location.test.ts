import { getDescendantUri, getEntryKey, getUriPathWithin, parseStorageLocation } from './storage-location';

const PROVIDER = 'content://com.android.externalstorage.documents';

test.each([
  ['file:///storage/emulated/0', 'primary', ''],
  ['file:///storage/emulated/10/A/b%20c.pdf', 'primary', 'A/b c.pdf'],
  ['file:///sdcard/100%.txt', 'primary', '100%.txt'],
  ['file:///storage/1A2B-3C4D/DCIM/', '1A2B-3C4D', 'DCIM'],
  [`${PROVIDER}/document/1A2B-3C4D%3AA%2Fb.pdf`, '1A2B-3C4D', 'A/b.pdf'],
  [`${PROVIDER}/document/home%3Ab.pdf`, 'primary', 'Documents/b.pdf'],
  [`${PROVIDER}/tree/primary%3AA`, 'primary', 'A'],
  [`${PROVIDER}/tree/primary%3AA/document/primary%3AA%2Fb.pdf`, 'primary', 'A/b.pdf'],
])('locates %s', (uri, volumeId, relativePath) => {
  expect(parseStorageLocation(uri)).toEqual({ volumeId, relativePath });
});

test.each(['content://cloud.example/document/a%3Ab', 'file:///data/user/0/a.db', 'https://example.com/'])(
  'finds no location in %s',
  (uri) => {
    expect(parseStorageLocation(uri)).toBeNull();
  },
);

test.each([
  ['file:///sdcard/a/B/c.txt', 'B/c.txt'],
  ['file:///sdcard/A', ''],
  ['file:///sdcard/AB/c.txt', null],
  ['file:///storage/1A2B-3C4D/A/c.txt', null],
])('finds the path of %s within the directory A', (uri, expectedPath) => {
  expect(getUriPathWithin('file:///storage/emulated/0/A', uri)).toBe(expectedPath);
});

test.each([
  ['file:///storage/emulated/0/Download/A.pdf', 'primary:download/a.pdf'],
  [
    'content://downloads.example/tree/all/document/raw%3A%2Fstorage%2Femulated%2F0%2FDownload%2Fa.pdf',
    'primary:download/a.pdf',
  ],
  ['content://cloud.example/tree/1/document/7', 'cloud.example/7'],
  ['content://cloud.example/document/7', 'cloud.example/7'],
])('keys %s by the entry, not by the route to it', (uri, expectedKey) => {
  expect(getEntryKey(uri)).toBe(expectedKey);
});

test('encodes each segment of a descendant', () => {
  expect(getDescendantUri('file:///sdcard/A', 'b #1/c?.txt')).toBe('file:///sdcard/A/b%20%231/c%3F.txt');
});
