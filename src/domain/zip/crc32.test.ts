import { strToU8 } from 'fflate';

import { computeCrc32 } from './crc32';

test('computes the standard check value of CRC-32 in two parts', () => {
  expect(computeCrc32(strToU8('6789'), computeCrc32(strToU8('12345')))).toBe(0xcbf43926);
});
