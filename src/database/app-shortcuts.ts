import type { AppIdentity, BadgeCount } from '@/domain/installed-app';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

type AppShortcutLocation = AppIdentity & { folderId: string; folderName: string };

/** Every app shortcut outside Trash, with the folder that holds it. */
export function selectAppShortcutLocations(reader: SqlReader): Promise<AppShortcutLocation[]> {
  return reader.selectRows<AppShortcutLocation>(
    `SELECT app.target AS packageName, app.profileId, folder.id AS folderId, folder.name AS folderName
     FROM items AS app JOIN items AS folder ON folder.id = app.parentId
     WHERE app.type = 'app' ORDER BY app.createdAt, folder.name`,
  );
}

/**
 * Sets `isInstalled` on each app shortcut by whether `appKeys` holds its `getAppKey`. It writes only the rows that
 * differ, and keeps `updatedAt`, which records changes by the user.
 */
export async function updateInstalledFlags(transaction: SqlTransaction, appKeys: readonly string[]): Promise<void> {
  await transaction.execute(
    `UPDATE items SET isInstalled = isInstalled IS NOT 1
     WHERE type = 'app'
       AND (isInstalled IS 1) <> (target || coalesce('@' || profileId, '') IN (SELECT value FROM json_each($appKeys)))`,
    { appKeys: JSON.stringify(appKeys) },
  );
}

/**
 * Points each shortcut whose profile is not among those of `workApps` to the copy of its package in `workApps`.
 * Each phone numbers its profiles itself.
 */
export async function updateStaleProfileIds(
  transaction: SqlTransaction,
  workApps: readonly AppIdentity[],
): Promise<void> {
  await transaction.execute(
    `UPDATE items SET profileId = app.value ->> 1 FROM json_each($apps) AS app
     WHERE targetKey = app.value ->> 0 AND items.type = 'app' AND profileId IS NOT NULL
       AND profileId NOT IN (SELECT value ->> 1 FROM json_each($apps))`,
    { apps: JSON.stringify(workApps.map((app) => [app.packageName, app.profileId])) },
  );
}

/** The badge of each shortcut of a counted app and of each folder above one, by item id. A folder counts an app once. */
export async function selectBadgeCounts(
  reader: SqlReader,
  counts: readonly BadgeCount[],
): Promise<Map<string, number>> {
  const rows = await reader.selectRows<{ id: string; badgeCount: number }>(
    `WITH RECURSIVE badged (id, parentId, appIndex, appCount) AS (
       SELECT items.id, items.parentId, app.key, app.value ->> 'count'
       FROM json_each($counts) AS app CROSS JOIN items INDEXED BY itemsByTarget
       WHERE targetKey = app.value ->> 'packageName' AND profileId IS app.value ->> 'profileId' AND items.type = 'app'
       UNION
       SELECT items.id, items.parentId, appIndex, appCount FROM badged JOIN items ON items.id = badged.parentId
     )
     SELECT id, sum(appCount) AS badgeCount FROM badged GROUP BY id`,
    { counts: JSON.stringify(counts) },
  );
  return new Map(rows.map((row) => [row.id, row.badgeCount]));
}
