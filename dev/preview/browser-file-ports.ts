import type { PickFilesOptions } from '@/ports/document-picker';

import { createObjectUrl } from './create-object-url';
import { drawSamplePicture } from './draw-sample-picture';
import type { FakeDevice } from '../fakes/fake-device';
import { getLastSegment } from '../fakes/get-last-segment';
import { writeSampleFiles } from '../sample/write-sample-files';

function showFileChooser({ allowsMultiple = false }: PickFilesOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: allowsMultiple });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Downloads `uri` if the user chose its location in the picker. */
function downloadCreatedDocument({ documentPicker, fileSystem }: FakeDevice, uri: string): void {
  if (documentPicker.getCreatedUris().includes(uri)) {
    const download = decodeURIComponent(getLastSegment(uri));
    Object.assign(document.createElement('a'), {
      href: createObjectUrl(fileSystem.readFile(uri).bytes),
      download,
    }).click();
  }
}

function createBrowserPicker({ documentPicker }: FakeDevice): FakeDevice['documentPicker'] {
  return {
    ...documentPicker,
    async pickFiles(options) {
      const files = await showFileChooser(options);
      documentPicker.queueFiles(
        await Promise.all(
          files.map(async (file) => ({
            name: file.name,
            mimeType: file.type || undefined,
            content: new Uint8Array(await file.arrayBuffer()),
          })),
        ),
      );
      return documentPicker.pickFiles(options);
    },
  };
}

function createBrowserStreams(device: FakeDevice): FakeDevice['fileStreams'] {
  return {
    ...device.fileStreams,
    async openWriter(uri) {
      const writer = await device.fileStreams.openWriter(uri);
      return { ...writer, close: () => writer.close().then(() => downloadCreatedDocument(device, uri)) };
    },
  };
}

/** In the preview, the URI of an app file is an object URL, which the fake file system does not know. */
function createBrowserStorage(device: FakeDevice): FakeDevice['deviceStorage'] {
  const { deviceStorage, fileSystem } = device;
  const objectUrlsByBytes = new WeakMap<Uint8Array, string>();
  return {
    ...deviceStorage,
    async copyContent(sourceUri, destinationUri, options) {
      if (sourceUri.startsWith('blob:')) {
        fileSystem.writeFile(destinationUri, new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()));
      } else {
        await deviceStorage.copyContent(sourceUri, destinationUri, options);
      }
      downloadCreatedDocument(device, destinationUri);
    },
    getThumbnailUri(file) {
      const uri = deviceStorage.getThumbnailUri(file);
      if (uri === null || !fileSystem.hasFile(uri)) {
        return uri?.startsWith('blob:') ? uri : null;
      }
      const { bytes } = fileSystem.readFile(uri);
      const objectUrl = objectUrlsByBytes.get(bytes) ?? createObjectUrl(bytes);
      objectUrlsByBytes.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}

/** The fake file ports on a phone with sample files. The picker reads real files, and a created document is downloaded. */
export async function createBrowserFilePorts(device: FakeDevice): Promise<Partial<FakeDevice>> {
  await writeSampleFiles(device, drawSamplePicture);
  return {
    deviceStorage: createBrowserStorage(device),
    documentPicker: createBrowserPicker(device),
    fileStreams: createBrowserStreams(device),
  };
}
