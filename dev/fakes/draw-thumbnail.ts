import { md5 } from '@noble/hashes/legacy.js';

const WIDTH = 48;
const HEIGHT = 27;
const HEADER_BYTES = 54;
const PIXEL_BYTES = 3;

type Rgb = readonly [number, number, number];
type Palette = { sky: Rgb; sun: Rgb; hill: Rgb };

const PALETTES = [
  { sky: [236, 132, 88], sun: [255, 214, 140], hill: [122, 58, 62] },
  { sky: [84, 150, 222], sun: [255, 236, 170], hill: [38, 104, 84] },
  { sky: [132, 96, 196], sun: [250, 176, 190], hill: [52, 40, 104] },
  { sky: [52, 164, 164], sun: [226, 246, 214], hill: [22, 78, 98] },
  { sky: [214, 160, 58], sun: [255, 240, 200], hill: [110, 72, 34] },
] as const satisfies Palette[];

function createBitmap(): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + WIDTH * HEIGHT * PIXEL_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode('BM'));
  view.setUint32(2, bytes.length, true);
  view.setUint32(10, HEADER_BYTES, true);
  view.setUint32(14, 40, true); // Size of BITMAPINFOHEADER.
  view.setInt32(18, WIDTH, true);
  view.setInt32(22, HEIGHT, true);
  view.setUint16(26, 1, true); // Plane count.
  view.setUint16(28, PIXEL_BYTES * 8, true);
  return bytes;
}

/** A small landscape as a BMP file, the one format that needs no encoder. Equal seeds yield equal bytes. */
export function drawThumbnail(seed: string): Uint8Array {
  const [paletteSeed = 0, sunSeed = 0, hillSeed = 0] = md5(new TextEncoder().encode(seed));
  const { sky, sun, hill } = PALETTES[paletteSeed % PALETTES.length] ?? PALETTES[0];
  const sunX = 14 + (sunSeed % 20);
  const bytes = createBitmap();
  // Rows run from the bottom up, and channels are stored as blue, green, red.
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const isHill = y < 8 + 3 * Math.sin(x / 6 + hillSeed);
      const isSun = Math.hypot(x - sunX, y - 21) < 3.5;
      const backgroundColor = isSun ? sun : sky;
      const [red, green, blue] = isHill ? hill : backgroundColor;
      bytes.set([blue, green, red], HEADER_BYTES + (y * WIDTH + x) * PIXEL_BYTES);
    }
  }
  return bytes;
}
