import type { Locator, Page } from '@playwright/test';

export const FRAME_RATE = 20;

const MARKER_ID = 'tap-marker';
const MARKER_SIZE_PX = 44;
const TRAVEL_FRAME_COUNT = 6;
const READING_PAUSE_MS = 1_000;
const LONG_PRESS_MS = 800;
const SETTLE_INTERVAL_MS = 200;
/** An animated screen never settles. */
const MAX_SETTLE_ATTEMPT_COUNT = 8;

const RECORDING_STYLE = `
  .simulator-tab, .simulator-notice, .__expo_fast_refresh { display: none }
  #${MARKER_ID} {
    position: fixed; z-index: 100000; pointer-events: none; box-sizing: border-box;
    width: ${MARKER_SIZE_PX}px; height: ${MARKER_SIZE_PX}px; margin: ${-MARKER_SIZE_PX / 2}px;
    border: 3px solid #fff; border-radius: 50%; background: #1b1d2366; box-shadow: 0 1px 6px #0007;
  }
  #${MARKER_ID}.pressed { background: #f4511ecc; box-shadow: 0 0 0 12px #f4511e44 }`;

type Point = { x: number; y: number };

/** Operates the app and captures JPEG frames. Frames are counted, not timed, so machine load cannot change a video. */
export type Recorder = {
  frames: Buffer[];
  tap(target: Locator): Promise<void>;
  longPress(target: Locator): Promise<void>;
  typeText(field: Locator, text: string): Promise<void>;
  /** Waits for `target` and shows the screen for `durationMs`. */
  showResult(target: Locator, durationMs?: number): Promise<void>;
};

export function createRecorder(page: Page): Recorder {
  const frames: Buffer[] = [];
  let markerPosition: Point = { x: 180, y: 480 };

  const takeScreenshot = (): Promise<Buffer> => page.screenshot({ type: 'jpeg', quality: 95, style: RECORDING_STYLE });

  function appendFrame(image: Buffer, durationMs: number): void {
    frames.push(...Array<Buffer>(Math.round((durationMs / 1_000) * FRAME_RATE)).fill(image));
  }

  async function takeSettledScreenshot(): Promise<Buffer> {
    let image = await takeScreenshot();
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt++) {
      const previousImage = image;
      await page.waitForTimeout(SETTLE_INTERVAL_MS);
      image = await takeScreenshot();
      if (image.equals(previousImage)) {
        break;
      }
    }
    return image;
  }

  async function captureMarker(position: Point, className: string, durationMs: number): Promise<void> {
    const attributes = { id: MARKER_ID, className, style: `left: ${position.x}px; top: ${position.y}px` };
    await page.evaluate(
      (values) => document.body.append(Object.assign(document.createElement('div'), values)),
      attributes,
    );
    appendFrame(await takeScreenshot(), durationMs);
    await page.evaluate((id) => document.getElementById(id)?.remove(), MARKER_ID);
  }

  async function pointAt(target: Locator, pressDurationMs: number): Promise<void> {
    await target.waitFor();
    // Scrolling to a target in a sheet that is still sliding in would overshoot.
    await takeSettledScreenshot();
    await target.hover({ trial: true });
    appendFrame(await takeSettledScreenshot(), READING_PAUSE_MS);
    const box = await target.boundingBox();
    if (box === null) {
      throw new Error(`target=${target} has no bounding box`);
    }
    const start = markerPosition;
    markerPosition = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    for (let frame = 1; frame <= TRAVEL_FRAME_COUNT; frame++) {
      const fraction = 1 - (1 - frame / TRAVEL_FRAME_COUNT) ** 2;
      const x = start.x + (markerPosition.x - start.x) * fraction;
      const y = start.y + (markerPosition.y - start.y) * fraction;
      await captureMarker({ x, y }, '', 1_000 / FRAME_RATE);
    }
    await captureMarker(markerPosition, 'pressed', pressDurationMs);
  }

  return {
    frames,
    async tap(target) {
      await pointAt(target, 350);
      await target.click();
    },
    async longPress(target) {
      await pointAt(target, LONG_PRESS_MS);
      await target.click({ delay: LONG_PRESS_MS });
    },
    async typeText(field, text) {
      await field.scrollIntoViewIfNeeded();
      appendFrame(await takeSettledScreenshot(), READING_PAUSE_MS / 2);
      for (let length = 1; length <= text.length; length++) {
        await field.fill(text.slice(0, length));
        appendFrame(await takeScreenshot(), 100);
      }
    },
    async showResult(target, durationMs = 2_500) {
      await target.waitFor();
      appendFrame(await takeSettledScreenshot(), durationMs);
    },
  };
}
