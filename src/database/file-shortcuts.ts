import { getFileInfo, type FileLink } from '@/domain/files/file-shortcut';
import type { FileInfo, Item } from '@/domain/item';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { selectJsonArray } from './select-json-array';

const IS_FILE_SHORTCUT = "type IN ('document', 'file')";

export function selectFileTargets(reader: SqlReader): Promise<Pick<Item, 'id' | 'target'>[]> {
  return selectJsonArray(
    reader,
    `SELECT json_group_array(json_object('id', id, 'target', target) ORDER BY searchName) AS json
     FROM items WHERE ${IS_FILE_SHORTCUT}`,
  );
}

export function selectChildFileTargets(reader: SqlReader, folderId: string): Promise<string[]> {
  return selectJsonArray(
    reader,
    `SELECT json_group_array(target) AS json FROM items WHERE parentId = $folderId AND ${IS_FILE_SHORTCUT}`,
    { folderId },
  );
}

export async function selectTrashedFileLinks(reader: SqlReader): Promise<FileLink[]> {
  const rows = await reader.selectRows<{ target: string; name: string; fileInfo: string | null }>(
    `SELECT target, name, max(fileInfo) AS fileInfo FROM trashedItems WHERE ${IS_FILE_SHORTCUT} GROUP BY target`,
  );
  return rows.map(({ target, name, fileInfo }) => ({
    target,
    fileInfo: getFileInfo({ target, name, fileInfo: fileInfo === null ? null : (JSON.parse(fileInfo) as FileInfo) }),
  }));
}

export async function updateTrashedFileLinks(
  transaction: SqlTransaction,
  changes: readonly { previousTarget: string; link: FileLink }[],
): Promise<void> {
  const rows = changes.map(({ previousTarget, link }) => [previousTarget, link.target, JSON.stringify(link.fileInfo)]);
  await transaction.execute(
    `UPDATE trashedItems SET target = change.value ->> 1, targetKey = change.value ->> 1, fileInfo = change.value ->> 2
     FROM json_each($rows) AS change WHERE trashedItems.target = change.value ->> 0`,
    { rows: JSON.stringify(rows) },
  );
}

/** The document and tree URIs on whose grant an item, a Trash entry or a local backup depends. */
export async function selectReferencedGrantUris(reader: SqlReader): Promise<string[]> {
  const rows = await reader.selectRows<{ grantUri: string }>(
    `WITH targets (uri) AS (
       SELECT target FROM items WHERE ${IS_FILE_SHORTCUT}
       UNION ALL SELECT target FROM trashedItems WHERE ${IS_FILE_SHORTCUT}
       UNION ALL SELECT reference FROM backupReferences
     )
     SELECT DISTINCT iif(uri GLOB '*/tree/*/document/*', substr(uri, 1, instr(uri, '/document/') - 1), uri) AS grantUri
     FROM targets WHERE uri GLOB 'content:*'`,
  );
  return rows.map((row) => row.grantUri);
}
