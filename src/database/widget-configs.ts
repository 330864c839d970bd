import type { WidgetConfig } from '@/domain/home-screen/widget-settings';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

export async function selectWidgetConfigs(reader: SqlReader): Promise<WidgetConfig[]> {
  const rows = await reader.selectRows<Omit<WidgetConfig, 'showBackground'> & { showBackground: number }>(
    'SELECT widgetId, folderId, columnCount, rowCount, orientation, showBackground FROM widgetConfigs ORDER BY widgetId',
  );
  return rows.map((row) => ({ ...row, showBackground: row.showBackground === 1 }));
}

export async function upsertWidgetConfig(transaction: SqlTransaction, config: WidgetConfig): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO widgetConfigs (widgetId, folderId, columnCount, rowCount, orientation, showBackground)
     VALUES ($widgetId, $folderId, $columnCount, $rowCount, $orientation, $showBackground)`,
    { ...config, showBackground: Number(config.showBackground) },
  );
}

export async function deleteWidgetConfigs(transaction: SqlTransaction, widgetIds: readonly number[]): Promise<void> {
  await transaction.execute('DELETE FROM widgetConfigs WHERE widgetId IN (SELECT value FROM json_each($widgetIds))', {
    widgetIds: JSON.stringify(widgetIds),
  });
}
