import { formatBytes, formatCount } from './format';

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [1_234_567, '1,234,567 items'],
])('formats a count of %d', (count, expectedText) => {
  expect(formatCount(count, 'item')).toBe(expectedText);
});

test.each([
  [0, '0 B'],
  [412_000, '412 kB'],
  [999_999, '1 MB'],
  [1_540_000_000, '1.5 GB'],
])('formats %d bytes', (sizeBytes, expectedText) => {
  expect(formatBytes(sizeBytes)).toBe(expectedText);
});
