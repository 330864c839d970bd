import type { PickFilesOptions } from '@/ports/document-picker';

import type { FakeDevice } from '../fakes/fake-device';

function showFileChooser({ allowsMultiple = false }: PickFilesOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: allowsMultiple });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The fake file ports, with a picker that reads real files from the computer. */
export async function createBrowserFilePorts({ documentPicker }: FakeDevice): Promise<Partial<FakeDevice>> {
  return {
    documentPicker: {
      ...documentPicker,
      async pickFiles(options) {
        const files = await showFileChooser(options);
        documentPicker.queueFiles(
          await Promise.all(
            files.map(async (file) => ({
              name: file.name,
              mimeType: file.type,
              content: new Uint8Array(await file.arrayBuffer()),
            })),
          ),
        );
        return documentPicker.pickFiles(options);
      },
    },
  };
}
