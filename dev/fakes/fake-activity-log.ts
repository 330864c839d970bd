import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the fake phone was asked to show outside the app. The simulator panel displays it. */
export type FakeActivityLog = {
  store: StoreApi<{ entries: string[] }>;
  addEntry(entry: string): void;
  getEntries(): string[];
};

export function createFakeActivityLog(): FakeActivityLog {
  const store = createStore<{ entries: string[] }>(() => ({ entries: [] }));
  return {
    store,
    addEntry: (entry) => store.setState(({ entries }) => ({ entries: [...entries, entry] })),
    getEntries: () => store.getState().entries,
  };
}
