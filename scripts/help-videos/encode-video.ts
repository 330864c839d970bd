import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { FRAME_RATE } from './recorder';

const MAX_SIZE_BYTES = 300_000;
/** From the best quality to the smallest file. */
const RATE_FACTORS = [25, 28, 31, 34];

const INPUT_OPTIONS = `-y -loglevel error -f image2pipe -c:v mjpeg -framerate ${FRAME_RATE} -i -`.split(' ');
// Every Android version decodes the Main profile in limited-range 4:2:0. faststart lets playback begin during the download.
const OUTPUT_OPTIONS = [
  '-vf scale=out_range=tv:out_color_matrix=bt709,format=yuv420p -colorspace bt709',
  '-c:v libx264 -profile:v main -level 3.1 -preset slow -g 600 -sc_threshold 0 -movflags +faststart',
].flatMap((options) => options.split(' '));

/** Writes the JPEG `frames` as H.264 at the best quality that fits the size limit, and returns the size in bytes. */
export function encodeVideo(frames: readonly Buffer[], outputPath: string): number {
  const input = Buffer.concat(frames);
  for (const rateFactor of RATE_FACTORS) {
    execFileSync('ffmpeg', [...INPUT_OPTIONS, ...OUTPUT_OPTIONS, '-crf', String(rateFactor), outputPath], { input });
    const sizeBytes = statSync(outputPath).size;
    if (sizeBytes < MAX_SIZE_BYTES) {
      return sizeBytes;
    }
  }
  throw new Error(`outputPath=${outputPath} exceeds maxSizeBytes=${MAX_SIZE_BYTES} at every rate factor`);
}
