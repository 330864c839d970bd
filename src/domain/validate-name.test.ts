import { parseTypedName, validateName } from './validate-name';

test.each([
  { label: 'one character', name: 'a' },
  { label: '80 characters between spaces', name: ` ${'a'.repeat(80)} ` },
  { label: '80 emoji', name: '👩‍💻'.repeat(80) },
])('accepts $label', ({ name }) => {
  expect(validateName(name)).toBeNull();
});

test('rejects a blank name', () => {
  expect(validateName(' \n ')).toBe('Enter a name.');
});

test('rejects 81 characters', () => {
  expect(validateName('a'.repeat(81))).toBe('Use 80 characters or fewer. This name has 81.');
});

test('stores a name trimmed and on one line', () => {
  expect(parseTypedName('  Summer\ntrip ')).toBe('Summer trip');
});
