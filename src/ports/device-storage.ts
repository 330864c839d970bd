export interface DeviceStorage {
  hasPermission(): Promise<boolean>;
}
