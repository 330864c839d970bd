import type { InstalledApp } from '@/domain/installed-app';
import { getFirstCharacter } from '@/domain/names';

// An excerpt of Simple Icons 16 (CC0) by package name. The whole package would add 5 MB to the preview and each test.
import brandMarks from './brand-marks.json';

type DrawnApp = Pick<InstalledApp, 'label' | 'packageName' | 'profileId'>;

const BRAND_MARKS: Partial<Record<string, { color: string; path: string }>> = brandMarks;
const CALENDAR_PACKAGE_NAME = 'com.google.android.calendar';
const CLOCK_PACKAGE_NAME = 'com.google.android.deskclock';
const DEFAULT_COLOR = '#4f6b8a';
const STATIC_CLOCK_TIME = new Date(2027, 0, 1, 10, 10);

const WORK_BADGE = `<circle cx="39" cy="39" r="8.5" fill="#fff" stroke="#dadce0"/>
  <path d="M34.5 36.5h9v6.5h-9zM37.5 36.5v-1.5h3v1.5" fill="#1a73e8" stroke="#1a73e8" stroke-linejoin="round"/>`;

function drawDisc(color: string): string {
  return `<circle cx="24" cy="24" r="24" fill="${color}"/>`;
}

function drawText(text: string, color: string): string {
  // Character references keep the SVG in ASCII, which `btoa` needs.
  const escapedText = text.replace(/\W/gu, (character) => `&#${character.codePointAt(0)};`);
  return `<text x="24" y="31" font-family="sans-serif" font-size="20" font-weight="700" text-anchor="middle" fill="${color}">${escapedText}</text>`;
}

function drawClock(date: Date): string {
  const minuteAngle = date.getMinutes() * 6;
  const hourAngle = (date.getHours() % 12) * 30 + minuteAngle / 12;
  return `${drawDisc('#3367d6')}<circle cx="24" cy="24" r="17" fill="#fff"/>
    <g stroke-width="3" stroke-linecap="round">
      <path d="M24 24v-8" stroke="#1c2b4a" transform="rotate(${hourAngle} 24 24)"/>
      <path d="M24 24v-12" stroke="#3367d6" transform="rotate(${minuteAngle} 24 24)"/>
    </g>`;
}

function drawCalendar(date: Date): string {
  return `${drawDisc('#4285f4')}<rect x="10" y="10" width="28" height="28" rx="6" fill="#fff"/>
    ${drawText(String(date.getDate()), '#1967d2')}`;
}

function createDataUri({ profileId }: DrawnApp, shapes: string): string {
  const badge = profileId === null ? '' : WORK_BADGE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="0 0 48 48">${shapes}${badge}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** `color` replaces the brand color, as an update that changes the icon would. */
export function drawAppIcon(app: DrawnApp, color?: string): string {
  if (app.packageName === CLOCK_PACKAGE_NAME) {
    return createDataUri(app, drawClock(STATIC_CLOCK_TIME));
  }
  const mark = BRAND_MARKS[app.packageName];
  const foreground = mark
    ? `<path d="${mark.path}" fill="#fff" transform="translate(11 11) scale(1.083)"/>`
    : drawText(getFirstCharacter(app.label), '#fff');
  return createDataUri(app, drawDisc(color ?? mark?.color ?? DEFAULT_COLOR) + foreground);
}

/** `null` unless `app` is the calendar or the clock. */
export function drawLiveIcon(app: DrawnApp, date: Date): string | null {
  switch (app.packageName) {
    case CALENDAR_PACKAGE_NAME:
      return createDataUri(app, drawCalendar(date));
    case CLOCK_PACKAGE_NAME:
      return createDataUri(app, drawClock(date));
    default:
      return null;
  }
}
