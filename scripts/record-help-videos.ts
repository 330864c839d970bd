// Records assets/help/<topic>.mp4 from the preview. Arguments limit it to those topics.
import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { chromium, type Browser } from '@playwright/test';

import playwrightConfig from '../playwright.config';
import { encodeVideo } from './help-videos/encode-video';
import { createRecorder, FRAME_RATE } from './help-videos/recorder';
import { SCENARIOS, type Scenario } from './help-videos/scenarios';
import { launchApp } from '../test/e2e/support/preview';

const OUTPUT_DIRECTORY = 'assets/help';
const STARTUP_TIMEOUT_MS = 180_000;
const { baseURL = '', launchOptions } = playwrightConfig.use ?? {};

function isServerReady(): Promise<boolean> {
  return fetch(`${baseURL}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Returns a function that stops the server. With PREVIEW_PORT, it uses the server that already listens there. */
async function startPreviewServer(): Promise<() => void> {
  if (process.env.PREVIEW_PORT !== undefined && (await isServerReady())) {
    return () => undefined;
  }
  const options = ['start', 'dev', '--port', new URL(baseURL).port];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...options], {
    // CI turns file watching off. Otherwise each written video would refresh the next recording.
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isServerReady())) {
    if (server.exitCode !== null || Date.now() > deadline) {
      server.kill();
      throw new Error(`the preview server did not start at baseURL=${baseURL}`);
    }
    await setTimeout(500);
  }
  return () => server.kill();
}

async function recordVideo(browser: Browser, topicId: string, playScenario: Scenario): Promise<void> {
  const page = await browser.newPage({ baseURL, viewport: { width: 360, height: 640 }, deviceScaleFactor: 1.5 });
  try {
    // The first request also builds the bundle.
    page.setDefaultNavigationTimeout(STARTUP_TIMEOUT_MS);
    await launchApp(page);
    const recorder = createRecorder(page);
    await playScenario(page, recorder);
    const sizeBytes = encodeVideo(recorder.frames, `${OUTPUT_DIRECTORY}/${topicId}.mp4`);
    console.log(`${topicId}: durationSeconds=${recorder.frames.length / FRAME_RATE} sizeBytes=${sizeBytes}`);
  } finally {
    await page.close();
  }
}

async function recordVideos(topicIds: string[]): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  try {
    for (const topicId of topicIds) {
      const scenario = SCENARIOS[topicId];
      if (scenario === undefined) {
        throw new Error(`topicId=${topicId} is not one of ${Object.keys(SCENARIOS).join(', ')}`);
      }
      // One outdated scenario must not keep the other videos from being recorded.
      await recordVideo(browser, topicId, scenario).catch((error: unknown) => {
        console.error(`topicId=${topicId} failed`, error);
        process.exitCode = 1;
      });
    }
  } finally {
    await browser.close();
  }
}

const requestedIds = process.argv.slice(2);
void startPreviewServer().then((stopServer) =>
  recordVideos(requestedIds.length > 0 ? requestedIds : Object.keys(SCENARIOS)).finally(stopServer),
);
