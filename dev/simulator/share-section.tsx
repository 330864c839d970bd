import { useState, type ReactNode } from 'react';

import { Section, Select, type SectionProps } from './simulator-controls';
import type { FakeShare } from '../fakes/fake-share-intent-source';

const SAMPLE_SHARES = {
  'Web link': { text: 'https://www.carris.pt/viaje/carreiras/28e/', subject: 'Tram 28 timetable' },
  'Map link': { text: 'https://maps.app.goo.gl/k2Vd8Qe', subject: 'Time Out Market' },
  'Video link': { text: 'https://youtu.be/abc123XYZ00?si=share', subject: 'Watch "Pasta basics" on YouTube' },
  'Online document': { text: 'https://docs.google.com/document/d/1aB2cD3eF/edit', subject: 'Trip plan' },
  'Several tabs': {
    text: 'https://www.cp.pt/passageiros/en\n\nhttps://en.wikipedia.org/wiki/Belém_(Lisbon)\n\nhttps://youtu.be/abc123XYZ00',
    subject: 'Train times, Belém - Wikipedia, Pasta basics',
  },
  'Plain text': { text: 'Door code 4471\nSecond floor, on the left' },
  'One file': { files: [{ displayName: 'Museum tickets.txt', content: 'Two adults, 10:30', mimeType: 'text/plain' }] },
  'Several files, one too large': {
    files: [
      { displayName: 'Costs.csv', content: 'item,euros\ntram,3.10', mimeType: 'text/csv' },
      { displayName: 'Addresses.txt', content: 'Rua da Rosa 12', mimeType: 'text/plain' },
      { displayName: 'Holiday.mp4', content: '', mimeType: 'video/mp4', sizeBytes: 850_000_000 },
    ],
  },
  'File above the limit': { files: [{ displayName: 'Holiday.mp4', content: '', sizeBytes: 850_000_000 }] },
  'File whose grant expired': {
    files: [{ displayName: 'Scan.pdf', content: 'PDF', uri: 'content://sender.example/gone' }],
  },
  'Empty share': {},
} satisfies Record<string, FakeShare>;

type SampleName = keyof typeof SAMPLE_SHARES;

const SAMPLE_NAMES = Object.keys(SAMPLE_SHARES) as SampleName[];

async function readFiles(files: FileList | null): Promise<FakeShare['files']> {
  return Promise.all(
    Array.from(files ?? [], async (file) => ({
      displayName: file.name,
      mimeType: file.type || null,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function ShareSection({ dependencies, closePanel }: SectionProps): ReactNode {
  const [sampleName, setSampleName] = useState<SampleName>('Web link');
  const [text, setText] = useState('');
  const [subject, setSubject] = useState('');

  function sendShare(share: FakeShare): void {
    dependencies.shareIntentSource.sendShare(share);
    closePanel();
  }

  return (
    <Section title="Share to the app">
      <Select label="Sample share" values={SAMPLE_NAMES} value={sampleName} onChange={setSampleName} />
      <button onClick={() => sendShare(SAMPLE_SHARES[sampleName])}>Share sample</button>
      <textarea
        aria-label="Shared text"
        placeholder="Text"
        value={text}
        onChange={(event) => setText(event.target.value)}
      />
      <input
        aria-label="Shared subject"
        placeholder="Subject"
        value={subject}
        onChange={(event) => setSubject(event.target.value)}
      />
      <button onClick={() => sendShare({ text, subject })}>Share text</button>
      <input
        multiple
        type="file"
        aria-label="Share files"
        onChange={(event) => void readFiles(event.target.files).then((files) => sendShare({ files }))}
      />
    </Section>
  );
}
