import { createNumberedName, getFileExtension, validateFileName } from './file-names';

test.each(['Notes.txt', '.config', 'Überweisung 2027 (1).pdf', '写真', 'a'.repeat(255)])('accepts %s', (name) => {
  expect(validateFileName(name)).toBeNull();
});

test.each([
  ['  ', 'Enter a name.'],
  ['a/b', 'A name can\'t contain / \\ : * ? " < > or |'],
  ['12:30', 'A name can\'t contain / \\ : * ? " < > or |'],
  ['..', "A name can't end with a dot."],
  ['写'.repeat(86), 'This name is too long.'],
])('rejects %s', (name, expectedMessage) => {
  expect(validateFileName(name)).toBe(expectedMessage);
});

test.each([
  ['Report.pdf', false, 'Report (2).pdf'],
  ['.config', false, '.config (2)'],
  ['v1.2', true, 'v1.2 (2)'],
])('numbers %s with the lowest free number', (name, isDirectory, expectedName) => {
  expect(createNumberedName({ name, isDirectory }, (candidate) => candidate.includes('(1)'))).toBe(expectedName);
});

test.each([
  ['Report.final.PDF', 'pdf'],
  ['.config', ''],
  ['README', ''],
  ['Dr. Smith notes', ''],
])('reads the extension of %s', (fileName, expectedExtension) => {
  expect(getFileExtension(fileName)).toBe(expectedExtension);
});
