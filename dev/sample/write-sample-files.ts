import { DAY_MS } from '@/domain/durations';

import { SAMPLE_LAYOUT } from './sample-layout';
import type { FakeDevice } from '../fakes/fake-device';
import { INTERNAL_STORAGE_URI, MEMORY_CARD_URI } from '../fakes/fake-file-system';

const MAX_SIZE_BYTES = 4_800_000;

const PROTECTED_DIRECTORY_URI = `${INTERNAL_STORAGE_URI}/Android/data`;

const SIZES_BY_URI = {
  [`${INTERNAL_STORAGE_URI}/.config/state.json`]: 300,
  [`${INTERNAL_STORAGE_URI}/Documents/Notes.txt`]: 1_900,
  [`${INTERNAL_STORAGE_URI}/Documents/Receipts/Bike repair.pdf`]: 96_000,
  [`${INTERNAL_STORAGE_URI}/Documents/Receipts/Washing machine.pdf`]: 148_000,
  [`${INTERNAL_STORAGE_URI}/Documents/Taxes/Return 2025.pdf`]: 730_000,
  [`${INTERNAL_STORAGE_URI}/Download/Budget.xlsx`]: 61_000,
  [`${INTERNAL_STORAGE_URI}/Download/Concert tickets.pdf`]: 220_000,
  [`${INTERNAL_STORAGE_URI}/Download/Quarterly review with appendix and speaker notes.pptx`]: 3_400_000,
  [`${INTERNAL_STORAGE_URI}/Download/The Time Machine.epub`]: 310_000,
  [`${INTERNAL_STORAGE_URI}/Download/Wedding photos.zip`]: MAX_SIZE_BYTES,
  [`${INTERNAL_STORAGE_URI}/Movies/Birthday.mp4`]: 4_600_000,
  [`${INTERNAL_STORAGE_URI}/Music/Choir rehearsal.m4a`]: 3_100_000,
  [`${INTERNAL_STORAGE_URI}/Music/Guitar idea 2.mp3`]: 870_000,
  [`${MEMORY_CARD_URI}/Audiobooks/Chapter 1.mp3`]: 4_200_000,
  [`${MEMORY_CARD_URI}/Audiobooks/Chapter 2.mp3`]: 3_900_000,
  [`${MEMORY_CARD_URI}/Audiobooks/Chapter 10.mp3`]: 4_400_000,
  [`${MEMORY_CARD_URI}/Trail map.pdf`]: 2_300_000,
};

const PICTURE_URIS = [
  ...Array.from({ length: 14 }, (_, index) => `${INTERNAL_STORAGE_URI}/DCIM/Camera/IMG_${2041 + index}.jpg`),
  `${INTERNAL_STORAGE_URI}/Download/Cabin view.jpg`,
  `${INTERNAL_STORAGE_URI}/Pictures/Dunes.jpg`,
  `${INTERNAL_STORAGE_URI}/Pictures/Fjord.jpg`,
  `${MEMORY_CARD_URI}/DCIM/Summit.jpg`,
];

function listSampleDocuments(): [uri: string, sizeBytes: number][] {
  const nodes = [...SAMPLE_LAYOUT];
  for (const node of nodes) {
    nodes.push(...(node.children ?? []));
  }
  return nodes.flatMap(({ draft: { target, fileInfo } }) =>
    target && fileInfo ? [[target, fileInfo.sizeBytes ?? 0]] : [],
  );
}

/** Fills the storage of a new fake phone, with the documents of the sample layout among others. */
export async function writeSampleFiles(
  { fileSystem, deviceStorage, clock }: FakeDevice,
  drawPicture: (seed: number) => Promise<Uint8Array>,
): Promise<void> {
  if (fileSystem.hasDirectory(PROTECTED_DIRECTORY_URI)) {
    return;
  }
  // Views of one buffer are persisted as one buffer.
  const filler = new Uint8Array(MAX_SIZE_BYTES);
  const files = [...listSampleDocuments(), ...Object.entries(SIZES_BY_URI)];
  for (const [index, [uri, sizeBytes]] of files.entries()) {
    fileSystem.writeFile(uri, filler.subarray(0, sizeBytes), clock.getTime() - (3 + index * 6) * DAY_MS);
  }
  const pictures = await Promise.all(PICTURE_URIS.map((_, index) => drawPicture(index)));
  for (const [index, uri] of PICTURE_URIS.entries()) {
    fileSystem.writeFile(uri, pictures[index] ?? '', clock.getTime() - (PICTURE_URIS.length - index) * DAY_MS);
  }
  fileSystem.createDirectory(`${INTERNAL_STORAGE_URI}/Podcasts`);
  fileSystem.createDirectory(PROTECTED_DIRECTORY_URI);
  deviceStorage.protectEntry(PROTECTED_DIRECTORY_URI);
}
