import { completeTypedAddress, getTargetKey, getUrlHost, isMapAddress, isWebUrl } from './url';

test.each([
  'https://a.example',
  'HTTP://A.example:8080/path?x=1#top',
  'https://ann:secret@a.example/',
  'http://[::1]/',
  'https://bücher.example/ein buch',
])('accepts the web URL %s', (url) => {
  expect(isWebUrl(url)).toBe(true);
});

test.each([
  '',
  'a.example',
  'https://',
  'https://a b/',
  'https://a.example/\n',
  'javascript:alert(1)',
  'ftp://a.example',
])('rejects %j as a web URL', (url) => {
  expect(isWebUrl(url)).toBe(false);
});

test.each([
  ['geo:38.7,-9.1', true],
  ['https://maps.app.goo.gl/k2Vd8Qe', true],
  ['https://www.google.de/maps/place/Bonn', true],
  ['https://www.openstreetmap.org/#map=16/38.7/-9.1', true],
  ['geo:', false],
  ['https://www.google.com/search?q=maps', false],
  ['https://osm.org.a.example/', false],
])('isMapAddress(%s) is %s', (target, expected) => {
  expect(isMapAddress(target)).toBe(expected);
});

test.each([
  ['https://WWW.A.example:8080/x', 'a.example'],
  ['https://bank.example@b.example/', 'b.example'],
  ['geo:38.7,-9.1', null],
])('gets the host of %s', (url, host) => {
  expect(getUrlHost(url)).toBe(host);
});

test.each([
  ['HTTPS://A.Example/', 'https://a.example'],
  ['https://a.example/Path/', 'https://a.example/Path/'],
  ['https://www.a.example/?q=A#B', 'https://www.a.example/?q=A#B'],
  ['com.example.App', 'com.example.App'],
])('gets the duplicate key of %s', (target, key) => {
  expect(getTargetKey(target)).toBe(key);
});

test.each([
  [' a.example/x ', 'https://a.example/x'],
  ['nas.local:8080/files', 'https://nas.local:8080/files'],
  ['http://a.example', 'http://a.example'],
  ['geo:38,9', 'geo:38,9'],
  ['javascript:alert(1)', 'javascript:alert(1)'],
  [' ', ''],
])('completes the typed address %j', (address, expected) => {
  expect(completeTypedAddress(address)).toBe(expected);
});
