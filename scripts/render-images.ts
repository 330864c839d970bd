import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';

const INDIGO = '#4156c6';

// On a 108-unit adaptive icon canvas, inside its 66-unit safe circle: a folder that holds an app, a bookmark and a video.
const FOLDER_BACK = 'M30 39a6 6 0 0 1 6-6h9.5a5 5 0 0 1 3.7 1.7L52 38h20a6 6 0 0 1 6 6v20H30z';
const FOLDER_FRONT = '<rect x="30" y="43" width="48" height="32" rx="7"/>';
const CONTENTS = [
  '<circle cx="41" cy="59" r="5.2"/>',
  '<path d="M50.5 54.5h7.5v9.5l-3.75-2.8-3.75 2.8z" stroke-width="1.6" stroke-linejoin="round"/>',
  '<path d="M64 54.8 71.2 59 64 63.2z" stroke-width="2" stroke-linejoin="round"/>',
];

function drawContents(colors: string[]): string {
  return CONTENTS.map(
    (shape, index) => `<g fill="${colors[index]}" stroke="${colors[index]}" stroke-width="0">${shape}</g>`,
  ).join('');
}

const FOREGROUND = `<path d="${FOLDER_BACK}" fill="#bac3ff"/><g fill="#fff">${FOLDER_FRONT}</g>${drawContents(['#34a866', INDIGO, '#ec7b3a'])}`;
const MONOCHROME = `<mask id="contents"><path d="${FOLDER_BACK}" fill="#fff"/><g fill="#fff">${FOLDER_FRONT}</g>${drawContents(['#000', '#000', '#000'])}</mask>
  <rect width="108" height="108" mask="url(#contents)"/>`;
const BADGE = `<rect x="18" y="18" width="72" height="72" rx="22" fill="${INDIGO}"/>${FOREGROUND}`;

// A half cosine, which leaves no visible center or rim.
const GLOW_STOPS = Array.from({ length: 17 }, (_, index) => index / 16).map(
  (offset) => `<stop offset="${offset}" stop-color="#fff" stop-opacity="${(1 + Math.cos(offset * Math.PI)) / 2}"/>`,
);
const GLOW = `<radialGradient id="glow">${GLOW_STOPS.join('')}</radialGradient><rect width="1" height="1" fill="url(#glow)"/>`;

const IMAGES = [
  { path: 'assets/launcher/foreground.png', size: 1024, viewBox: '0 0 108 108', content: FOREGROUND },
  { path: 'assets/launcher/monochrome.png', size: 1024, viewBox: '0 0 108 108', content: MONOCHROME },
  { path: 'assets/launcher/icon.png', size: 1024, viewBox: '18 18 72 72', content: BADGE },
  { path: 'assets/launcher/splash.png', size: 1024, viewBox: '6 6 96 96', content: BADGE },
  { path: 'assets/glow.png', size: 256, viewBox: '0 0 1 1', content: GLOW },
];

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const { path, size, viewBox, content } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${content}</svg></body>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
