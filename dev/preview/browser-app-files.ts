import { createObjectUrl } from './create-object-url';
import type { FakeDevice } from '../fakes/fake-device';

/** The fake app files, with URIs that a browser can display. */
export function createBrowserAppFiles({ appFiles, fileSystem }: FakeDevice): FakeDevice['appFiles'] {
  const objectUrls = new Map<string, string>();
  return {
    ...appFiles,
    getUri(reference) {
      const uri = appFiles.getUri(reference);
      if (!objectUrls.has(uri) && fileSystem.hasFile(uri)) {
        objectUrls.set(uri, createObjectUrl(fileSystem.readFile(uri).bytes));
      }
      return objectUrls.get(uri) ?? 'data:,';
    },
  };
}
