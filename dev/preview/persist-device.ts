import { get, set } from 'idb-keyval';
import type { StoreApi } from 'zustand/vanilla';

import type { FakeDevice } from '../fakes/fake-device';

const SAVE_DELAY_MS = 50;

async function persistStore(name: string, store: StoreApi<object>): Promise<void> {
  const savedState = await get<object>(name);
  if (savedState !== undefined) {
    store.setState(savedState);
  }
  let timer: ReturnType<typeof setTimeout> | undefined;
  store.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(() => void set(name, store.getState()), SAVE_DELAY_MS);
  });
}

/** Restores the state of each fake from IndexedDB and saves its changes, so that the fake phone survives a reload. */
export async function persistDevice(device: FakeDevice): Promise<void> {
  for (const [name, fake] of Object.entries(device)) {
    if ('store' in fake) {
      await persistStore(name, fake.store as unknown as StoreApi<object>);
    }
  }
}
