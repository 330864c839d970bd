const WIDTH = 480;
const HEIGHT = 360;
const SKY_HUES = [205, 18, 265, 190, 335, 42, 225, 160];

/** A landscape whose colors and ridges follow from `seed`, encoded as JPEG. */
export async function drawSamplePicture(seed: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  const hue = SKY_HUES[seed % SKY_HUES.length] ?? 0;

  const sky = context.createLinearGradient(0, 0, 0, HEIGHT * 0.7);
  sky.addColorStop(0, `hsl(${hue} 62% 56%)`);
  sky.addColorStop(1, `hsl(${hue + 35} 88% 86%)`);
  context.fillStyle = sky;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  context.fillStyle = '#fff6dc';
  context.arc(130 + ((seed * 83) % 220), 80 + ((seed * 37) % 70), 30, 0, 2 * Math.PI);
  context.fill();

  for (let ridge = 0; ridge < 4; ridge++) {
    context.fillStyle = `hsl(${hue - ridge * 12} 34% ${58 - ridge * 13}%)`;
    context.beginPath();
    context.moveTo(0, HEIGHT);
    for (let x = 0; x <= WIDTH; x += 8) {
      const wave = 24 * Math.sin(x / (58 + ridge * 17) + seed * 2 + ridge * 3) + 7 * Math.sin(x / 21 + seed);
      context.lineTo(x, 180 + ridge * 44 + wave);
    }
    context.lineTo(WIDTH, HEIGHT);
    context.fill();
  }
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg' })).arrayBuffer());
}
