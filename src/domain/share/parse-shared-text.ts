import { findAddresses, type FoundAddress } from './find-addresses';
import { getGeoUriLabel, isGeoUri, isSameLocation } from './geo-uri';
import { getLinkKind, type LinkKind } from './get-link-kind';
import { getLinkTitles, unwrapTitle } from './get-link-titles';
import { createImportedName } from '../names';
import { getTargetKey, getUrlHost } from '../targets/url';

type SharedLink = {
  kind: LinkKind;
  name: string;
  url: string;
  /** Present when `name` is a truncation of it. */
  originalTitle?: string;
};

/** `geoUri` is the other form of the same location, when the text had both. */
type Address = FoundAddress & { geoUri?: string };

function mergeLocationPair(first: Address, second: Address): Address | null {
  const [geoUri, url] = isGeoUri(first.url) ? [first.url, second.url] : [second.url, first.url];
  const isPair = first.geoUri === undefined && isGeoUri(geoUri) && !isGeoUri(url) && isSameLocation(geoUri, url);
  return isPair ? { url, geoUri, startIndex: first.startIndex, endIndex: second.endIndex } : null;
}

/** Map apps send a location twice in a row. The web form is kept, because it opens without a map app too. */
function mergeLocations(addresses: readonly Address[]): Address[] {
  const mergedAddresses: Address[] = [];
  for (const address of addresses) {
    const previous = mergedAddresses.at(-1);
    const location = previous && mergeLocationPair(previous, address);
    if (location) {
      mergedAddresses.pop();
    }
    mergedAddresses.push(location ?? address);
  }
  return mergedAddresses;
}

function createLink({ url, geoUri }: Address, title: string): SharedLink {
  const { name, originalTitle } = createImportedName(title, getUrlHost(url) ?? getGeoUriLabel(url));
  const link = { kind: geoUri === undefined ? getLinkKind(url) : 'map', name, url };
  return originalTitle === null ? link : { ...link, originalTitle };
}

/** The distinct links in shared text, each with a valid name. An empty result means plain text. */
export function parseSharedText({ text, subject = '' }: { text: string; subject?: string }): SharedLink[] {
  const addresses = mergeLocations(findAddresses(text, subject.trim()));
  const textTitles = getLinkTitles(text, addresses);
  const addressesByKey = new Map<string, Address & { title: string }>();
  addresses.forEach((address, index) => {
    const targetKey = getTargetKey(address.url);
    if (!addressesByKey.has(targetKey)) {
      addressesByKey.set(targetKey, { ...address, title: textTitles[index] ?? '' });
    }
  });

  if (addressesByKey.size === 1) {
    return [...addressesByKey.values()].map((address) => createLink(address, unwrapTitle(subject) || address.title));
  }
  // Firefox joins the titles of several tabs with commas.
  const subjectParts = subject.split(', ');
  const subjectTitles = subjectParts.length === addressesByKey.size ? subjectParts : [];
  return [...addressesByKey.values()].map((address, index) =>
    createLink(address, address.title || unwrapTitle(subjectTitles[index] ?? '')),
  );
}
