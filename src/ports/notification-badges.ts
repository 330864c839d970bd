export interface NotificationBadges {
  hasAccess(): Promise<boolean>;
}
