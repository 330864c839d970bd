import { classifyByBrand } from './classify-by-brand';

test('looks up the reversed package name as a domain', () => {
  expect(classifyByBrand('Xq', 'uk.co.argos.xq')).toBe('shopping');
});

test('looks up the name without its slogan as a .com domain', () => {
  expect(classifyByBrand('Hostel World: Xq', 'com.example.xq')).toBe('travel');
});

test('does not look up a short name', () => {
  expect(classifyByBrand('Target', 'com.example.xq')).toBeNull();
});

test('ignores a portal, whose apps cover every topic', () => {
  expect(classifyByBrand('Xq', 'com.google.xq')).toBeNull();
});
