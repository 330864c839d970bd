import { readdirSync, readFileSync } from 'node:fs';

const DIRECTORY = 'assets/help';

describe.each(readdirSync(DIRECTORY))('%s', (fileName) => {
  const bytes = readFileSync(`${DIRECTORY}/${fileName}`);

  test('is under 300 kB', () => {
    expect(bytes.length).toBeLessThan(300_000);
  });

  test('holds an H.264 track', () => {
    expect(bytes.includes('avcC')).toBe(true);
  });
});
