import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/domain/create-emitter';
import type { WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';
import type { WidgetManager } from '@/ports/widget-manager';

import type { FakePlatform } from './fake-platform';

export type FakeWidget = { widgetId: number; snapshot: WidgetSnapshot | null };

type FakeWidgetState = { widgets: FakeWidget[]; nextWidgetId: number; isPinningSupported: boolean };

export type FakeWidgetManager = WidgetManager & {
  store: StoreApi<FakeWidgetState>;
  /** Adds a widget as the launcher's picker does, without a snapshot, and returns its id. */
  placeWidget(): number;
  removeWidget(widgetId: number): void;
  getSnapshot(widgetId: number): WidgetSnapshot | null;
  setPinningSupported(isPinningSupported: boolean): void;
};

/** A launcher whose user accepts every pin request. */
export function createFakeWidgetManager({ activityLog }: FakePlatform): FakeWidgetManager {
  const store = createStore<FakeWidgetState>(() => ({ widgets: [], nextWidgetId: 1, isPinningSupported: true }));
  const changes = createEmitter();

  function addWidget(snapshot: WidgetSnapshot | null): number {
    const { widgets, nextWidgetId: widgetId } = store.getState();
    store.setState({ widgets: [...widgets, { widgetId, snapshot }], nextWidgetId: widgetId + 1 });
    changes.emit();
    return widgetId;
  }

  function getSnapshot(widgetId: number): WidgetSnapshot | null {
    return store.getState().widgets.find((widget) => widget.widgetId === widgetId)?.snapshot ?? null;
  }

  return {
    store,
    getSnapshot,
    placeWidget: () => addWidget(null),
    removeWidget(widgetId) {
      store.setState(({ widgets }) => ({ widgets: widgets.filter((widget) => widget.widgetId !== widgetId) }));
      changes.emit();
    },
    setPinningSupported: (isPinningSupported) => store.setState({ isPinningSupported }),
    listWidgetIds: async () => store.getState().widgets.map((widget) => widget.widgetId),
    readSnapshotSettings: async (widgetId) => getSnapshot(widgetId)?.settings ?? null,
    async writeSnapshot(widgetId, snapshot) {
      store.setState(({ widgets }) => ({
        widgets: widgets.map((widget) => (widget.widgetId === widgetId ? { widgetId, snapshot } : widget)),
      }));
    },
    getScreenMetrics: async () => ({ widthPx: 1080, heightPx: 2400, density: 2.625 }),
    isPinningSupported: async () => store.getState().isPinningSupported,
    async requestPin(snapshot) {
      const { isPinningSupported } = store.getState();
      if (isPinningSupported) {
        addWidget(snapshot);
        activityLog.addEntry('Pinned a widget');
      }
      return isPinningSupported;
    },
    subscribeToChanges: changes.subscribe,
    showHomeScreen: async () => activityLog.addEntry('Returned to the home screen'),
  };
}
