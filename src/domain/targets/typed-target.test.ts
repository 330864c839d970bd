import { completeTypedTarget, validateTypedTarget } from './typed-target';

test.each([
  ['bookmark', ' example.org/a ', 'https://example.org/a'],
  ['bookmark', 'router.local:8080', 'https://router.local:8080'],
  ['bookmark', 'http://example.org', 'http://example.org'],
  ['shared', 'geo:38.7,-9.1', 'geo:38.7,-9.1'],
  ['video', 'abc123XYZ00', 'abc123XYZ00'],
  ['video', 'youtu.be/abc123XYZ00', 'https://youtu.be/abc123XYZ00'],
  ['app', ' com.example.app ', 'com.example.app'],
])('completes the %s target "%s"', (type, text, expectedTarget) => {
  expect(completeTypedTarget(type, text)).toBe(expectedTarget);
});

test.each([
  ['bookmark', 'example.org'],
  ['shared', 'geo:0,0?q=Lisbon'],
  ['video', 'abc123XYZ00'],
  ['app', 'com.example.app'],
  ['document', 'content://com.example.documents/document/1'],
  ['file', 'file:///storage/emulated/0/Download/a.zip'],
  ['folder', ''],
])('accepts the %s target "%s"', (type, text) => {
  expect(validateTypedTarget(type, text)).toBeNull();
});

test.each([
  ['bookmark', '', /web address/],
  ['bookmark', 'two words', /web address/],
  ['bookmark', 'javascript:alert(1)', /web address/],
  ['shared', 'intent://scan/#Intent;end', /web address/],
  ['video', 'not a video', /11-character id/],
  ['app', 'Calculator', /package name/],
  ['document', 'https://example.org/a.pdf', /Choose a file/],
  ['file', 'file:///data/data/app.homeorganizer/files/SQLite/organizer.db', /Choose a file/],
])('rejects the %s target "%s"', (type, text, expectedMessage) => {
  expect(validateTypedTarget(type, text)).toMatch(expectedMessage);
});
