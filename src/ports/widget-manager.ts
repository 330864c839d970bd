export interface WidgetManager {
  listWidgetIds(): Promise<number[]>;
}
