import { listFontValues } from '@/domain/backup/layout-references';
import type { SqlTransaction } from '@/ports/sql-database';

import { selectJsonArray } from './select-json-array';
import { selectSettings } from './settings';

const ITEM_VALUES = [
  'target',
  'iconRef',
  'thumbnailRef',
  "folderStyle ->> 'backgroundImageRef'",
  "folderStyle ->> 'font'",
];

const VALUE_QUERIES = ['items', 'trashedItems'].flatMap((tableName) =>
  ITEM_VALUES.map((expression) => `SELECT ${expression} FROM ${tableName}`),
);

/** Every app file that an item, a style, a setting, a draft, a Trash row or a local backup references. */
export async function selectUsedAppFiles(transaction: SqlTransaction): Promise<Set<string>> {
  const references = await selectJsonArray<string>(
    transaction,
    `SELECT json_group_array(DISTINCT reference) AS json
     FROM (SELECT reference FROM backupReferences UNION ALL ${VALUE_QUERIES.join(' UNION ALL ')})
     WHERE reference GLOB 'appfile:*'`,
    {},
  );
  const settings = await selectSettings(transaction);
  const styleChanges = settings.folderStyleDraft?.changes;
  const draftValues = [settings.editorDraft?.changes.iconRef, styleChanges?.backgroundImageRef, styleChanges?.font];
  return new Set([...references, ...listFontValues(settings), ...draftValues.flatMap((value) => value ?? [])]);
}
