import { createAppFileReference, isAppFileReference } from './app-file-reference';

const MD5 = '55a54008ad1ba589aa210d2629c1df41';

test.each([
  ['PDF', `appfile:${MD5}.pdf`],
  ['', `appfile:${MD5}.bin`],
  ['../db', `appfile:${MD5}.bin`],
])('creates a reference with the extension "%s"', (extension, expectedReference) => {
  expect(createAppFileReference(MD5, extension)).toBe(expectedReference);
});

test.each([
  [`appfile:${MD5}.pdf`, true],
  [`appfile:../${MD5}.pdf`, false],
  [`appfile:${MD5}.pdf/../a`, false],
  ['appfile:library.db', false],
])('checks the reference %s', (value, isExpected) => {
  expect(isAppFileReference(value)).toBe(isExpected);
});
