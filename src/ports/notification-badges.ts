import type { BadgeCount } from '@/domain/installed-app';

export interface NotificationBadges {
  hasAccess(): Promise<boolean>;
  /** Opens the system page that grants and revokes access. Resolves to false when the phone has none. */
  openAccessSettings(): Promise<boolean>;
  /** Opens this app's system page, whose menu allows restricted settings on Android 13 and later. */
  openAppInfo(): Promise<void>;
  /** One entry for each app that has a badge. Empty without access. */
  listCounts(): Promise<BadgeCount[]>;
  /** Calls `listener` when the counts or the access may have changed while the app is in the foreground. */
  subscribeToChanges(listener: () => void): () => void;
}
