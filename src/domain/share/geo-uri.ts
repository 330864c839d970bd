import { isMapAddress } from '../targets/url';

const COORDINATE_PATTERN = /-?\d{1,3}\.\d{2,}/g;
/** About 500 m. Apps round the two forms of one location differently. */
const COORDINATE_TOLERANCE_DEGREES = 0.005;

export function isGeoUri(url: string): boolean {
  return /^geo:/i.test(url);
}

function listCoordinates(url: string): number[] {
  return (url.replace(/%2c/gi, ',').match(COORDINATE_PATTERN) ?? []).map(Number);
}

/** True when `webUrl` has the coordinates of `geoUri`, or is a map link and one of the two has none to compare. */
export function isSameLocation(geoUri: string, webUrl: string): boolean {
  const geoCoordinates = listCoordinates(geoUri).slice(0, 2);
  const webCoordinates = listCoordinates(webUrl);
  if (geoCoordinates.length < 2 || webCoordinates.length < 2) {
    return isMapAddress(webUrl);
  }
  return geoCoordinates.every((expected) =>
    webCoordinates.some((actual) => Math.abs(actual - expected) <= COORDINATE_TOLERANCE_DEGREES),
  );
}

function decodeQueryValue(value: string): string {
  const spacedValue = value.replaceAll('+', ' ');
  try {
    return decodeURIComponent(spacedValue);
  } catch {
    // Senders leave a literal percent sign unescaped.
    return spacedValue.replaceAll('%20', ' ');
  }
}

/** The URI's label, otherwise its search text, otherwise its coordinates. */
export function getGeoUriLabel(geoUri: string): string {
  const query = decodeQueryValue(/[?&]q=([^&]+)/.exec(geoUri)?.[1] ?? '');
  const label = /\(([^()]+)\)/.exec(query || decodeQueryValue(geoUri))?.[1];
  return label ?? (query || geoUri.replace(/^geo:|[?;].*/gi, ''));
}
