import type { ScreenMetrics } from '@/domain/home-screen/get-bitmap-budget';
import type { WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';

export interface WidgetManager {
  /** The widgets that are on the home screen. The launcher assigns their ids. */
  listWidgetIds(): Promise<number[]>;
  /** The settings in the snapshot that the widget shows, or `null` when it has none. */
  readSnapshotSettings(widgetId: number): Promise<WidgetSettings | null>;
  /** Stores `snapshot` and redraws the widget from it. */
  writeSnapshot(widgetId: number, snapshot: WidgetSnapshot): Promise<void>;
  getScreenMetrics(): Promise<ScreenMetrics>;
  isPinningSupported(): Promise<boolean>;
  /**
   * Asks the launcher for a new widget that starts with `snapshot`, and resolves to false when it refuses. The user
   * confirms afterwards, and only acceptance is reported, as a change.
   */
  requestPin(snapshot: WidgetSnapshot): Promise<boolean>;
  /** Calls `listener` when a widget is pinned, restored or removed while this process runs. */
  subscribeToChanges(listener: () => void): () => void;
  /** Moves the app behind the launcher. */
  showHomeScreen(): Promise<void>;
}
