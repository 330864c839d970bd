export const MIN_GRID_SIZE = 1;
export const MAX_GRID_SIZE = 6;

/** `portrait` puts each label under its icon, and `landscape` beside it. */
type WidgetOrientation = 'portrait' | 'landscape';

/** The grid inside a widget. The launcher owns the widget's outer size. */
export type WidgetSettings = {
  folderId: string;
  columnCount: number;
  rowCount: number;
  orientation: WidgetOrientation;
  showBackground: boolean;
};

export type WidgetConfig = WidgetSettings & { widgetId: number };

export function createDefaultWidgetSettings(folderId: string): WidgetSettings {
  return { folderId, columnCount: 4, rowCount: 2, orientation: 'portrait', showBackground: true };
}

export class InvalidGridSizeError extends Error {
  constructor({ columnCount, rowCount }: WidgetSettings) {
    super(
      `columnCount=${columnCount} and rowCount=${rowCount} must be integers from ${MIN_GRID_SIZE} to ${MAX_GRID_SIZE}`,
    );
  }
}

export function assertValidGridSize(settings: WidgetSettings): void {
  const isValid = [settings.columnCount, settings.rowCount].every(
    (size) => Number.isInteger(size) && size >= MIN_GRID_SIZE && size <= MAX_GRID_SIZE,
  );
  if (!isValid) {
    throw new InvalidGridSizeError(settings);
  }
}
