import { getVideoUrl } from './video-id';

// Regular expressions replace `URL`, whose polyfill costs 60 µs a call on Hermes.
const WEB_URL_PATTERN =
  /^(https?:\/\/)([^/?#\\]*@)?(\[[\da-f:.]+\]|[^\s/?#\\:@<>"%[\]]+)(:\d*)?([/?#][^\u0000-\u001f]*)?$/i;
const MAP_URI_PATTERN = /^(?:geo:[-+.\d?]|maps:|google\.navigation:)[^\u0000-\u001f]+$/i;
const MAP_URL_PATTERN =
  /^https?:\/\/(?:www\.)?(?:maps\.app\.goo\.gl|goo\.gl\/maps|maps\.google\.[a-z.]+|google\.[a-z.]+\/maps|maps\.apple\.com|openstreetmap\.org|osm\.org|omaps\.app|osmand\.net\/(?:map|go)|waze\.com\/(?:ul|live-map)|(?:wego|share)\.here\.com|mapy\.(?:cz|com)|bing\.com\/maps|yandex\.[a-z.]+\/maps)(?:[/?#]|$)/i;

export function isWebUrl(target: string): boolean {
  return WEB_URL_PATTERN.test(target);
}

export function isMapUri(target: string): boolean {
  return MAP_URI_PATTERN.test(target);
}

/** True for a `geo:` or `maps:` URI and for the web address of a known map service. */
export function isMapAddress(target: string): boolean {
  return isMapUri(target) || MAP_URL_PATTERN.test(target);
}

/** The lower-case host without `www.`, or `null` when `url` is not an http(s) URL. */
export function getUrlHost(url: string): string | null {
  return (
    WEB_URL_PATTERN.exec(url)?.[3]
      ?.toLowerCase()
      .replace(/^www\./, '') ?? null
  );
}

/**
 * Two targets are duplicates when their keys are equal: scheme case, host case and a bare trailing slash are ignored,
 * and a video id stands for its page.
 */
export function getTargetKey(target: string): string {
  const match = WEB_URL_PATTERN.exec(target);
  if (match === null) {
    return getVideoUrl(target);
  }
  const [, scheme = '', userInfo = '', host = '', port = '', path = ''] = match;
  return scheme.toLowerCase() + userInfo + host.toLowerCase() + port + (path === '/' ? '' : path);
}

/** Trims a typed address and prefixes `https://` when it has no scheme. `host:8080` has a port, not a scheme. */
export function completeTypedAddress(address: string): string {
  const trimmedAddress = address.trim();
  const hasScheme = isMapUri(trimmedAddress) || /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i.test(trimmedAddress);
  return hasScheme || trimmedAddress === '' ? trimmedAddress : `https://${trimmedAddress}`;
}
