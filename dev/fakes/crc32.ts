const POLYNOMIAL = 0xedb88320;

const REMAINDERS = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit++) {
    remainder = remainder & 1 ? POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

/** The zip checksum, which fflate does not export. `previousCrc32` is that of the preceding bytes. */
export function computeCrc32(bytes: Uint8Array, previousCrc32 = 0): number {
  let crc32 = ~previousCrc32;
  for (let index = 0; index < bytes.length; index++) {
    crc32 = (REMAINDERS[(crc32 ^ (bytes[index] ?? 0)) & 0xff] ?? 0) ^ (crc32 >>> 8);
  }
  return ~crc32 >>> 0;
}
