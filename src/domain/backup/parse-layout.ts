import type { z } from 'zod/v3';

import { ForbiddenTargetError, InvalidLayoutError, NewerBackupError, NotABackupError } from './backup-errors';
import { ITEM_DEFAULTS, LAYOUT_VERSION, type Layout } from './layout';
import {
  DOCUMENT_SCHEMA,
  EMBEDDED_ICON_SCHEMA,
  HEADER_SCHEMA,
  OPTIONAL_ITEM_FIELDS,
  PLAYLIST_ENTRY_SCHEMA,
  PLAYLIST_LINK_SCHEMA,
  REQUIRED_ITEM_SCHEMA,
  type ItemRecord,
} from './layout-schema';
import { sortTree } from './sort-tree';
import { APPLICATION_ID } from '../application-id';
import { LibraryLimitError } from '../errors';
import { DEFAULT_FOLDER_STYLE } from '../folder-style';
import type { Item } from '../item';
import { MAX_LIBRARY_ITEM_COUNT, MAX_NAME_LENGTH } from '../limits';
import type { LongTaskOptions } from '../long-task';
import { createImportedName } from '../names';
import { DEFAULT_LAYOUT_SETTINGS } from '../settings';
import { mapInSlices } from '../sliced-work';
import { isAppFileReference } from '../targets/app-file-reference';
import { isValidTarget } from '../targets/is-valid-target';
import { validateName } from '../validate-name';

const OPTIONAL_SCHEMAS_BY_NAME = new Map<string, z.ZodType>(Object.entries(OPTIONAL_ITEM_FIELDS));

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, parentPath: PropertyKey[] = []): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InvalidLayoutError([...parentPath, ...(result.error.issues[0]?.path ?? [])].join('.'));
  }
  return result.data;
}

function assertSupportedFormat(json: unknown): void {
  const header = HEADER_SCHEMA.safeParse(json).data;
  if (header?.application !== APPLICATION_ID) {
    throw new NotABackupError(`layout.json does not have application=${APPLICATION_ID}`);
  }
  if (typeof header.version === 'number' && header.version > LAYOUT_VERSION) {
    throw new NewerBackupError(header.version);
  }
  if (header.version !== LAYOUT_VERSION) {
    throw new InvalidLayoutError('version');
  }
}

function isStorableName(name: string): boolean {
  // Counting characters is slow, and only a name with many code units needs it.
  return name.length <= MAX_NAME_LENGTH ? name.trim() !== '' : validateName(name) === null;
}

/** One `z.object` would take three times as long, because it also visits the optional fields that an item lacks. */
function parseItemRecord(value: unknown, index: number): ItemRecord {
  const record: ItemRecord & Record<string, unknown> = parseValue(REQUIRED_ITEM_SCHEMA, value, ['items', index]);
  const fields = value as Record<string, unknown>;
  for (const name in fields) {
    const schema = OPTIONAL_SCHEMAS_BY_NAME.get(name);
    if (schema !== undefined) {
      record[name] = parseValue(schema, fields[name], ['items', index, name]);
    }
  }
  if (record.iconKind === 'image' && record.iconRef && !isAppFileReference(record.iconRef)) {
    throw new InvalidLayoutError(`items.${index}.iconRef`);
  }
  return record;
}

function createLayoutItem(record: ItemRecord, embeddedIcons: readonly string[]): Item {
  const { embeddedIconIndex, ...fields } = record;
  // An object that starts with a spread and then gains fields takes twice the memory.
  const item: Item = {
    updatedAt: fields.createdAt,
    embeddedIcon: embeddedIconIndex === undefined ? null : (embeddedIcons[embeddedIconIndex] ?? null),
    isInstalled: fields.type === 'app' ? true : null,
    ...ITEM_DEFAULTS,
    ...fields,
    folderStyle: fields.type === 'folder' ? { ...DEFAULT_FOLDER_STYLE, ...fields.folderStyle } : null,
  };
  if (!isValidTarget(item.type, item.target)) {
    throw new ForbiddenTargetError(item);
  }
  return isStorableName(item.name) ? item : { ...item, ...createImportedName(item.name, item.target || 'Untitled') };
}

/** Validates layout.json completely. The items of the result are in breadth-first order, the root first. */
export async function parseLayout(json: unknown, options: LongTaskOptions = {}): Promise<Layout> {
  const { signal } = options;
  assertSupportedFormat(json);
  const lists = parseValue(DOCUMENT_SCHEMA, json);
  if (lists.items.length - 1 > MAX_LIBRARY_ITEM_COUNT) {
    throw new LibraryLimitError(lists.items.length - 1);
  }

  function parseList<Value>(
    name: 'embeddedIcons' | 'playlistLinks' | 'playlistEntries',
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    return mapInSlices(lists[name], (value, index) => parseValue(schema, value, [name, index]), { signal });
  }

  const embeddedIcons = await parseList('embeddedIcons', EMBEDDED_ICON_SCHEMA);
  const items = await mapInSlices(
    lists.items,
    (value, index) => createLayoutItem(parseItemRecord(value, index), embeddedIcons),
    options,
  );
  return {
    createdAt: lists.createdAt,
    items: await sortTree(items, signal),
    playlistLinks: await parseList('playlistLinks', PLAYLIST_LINK_SCHEMA),
    playlistEntries: await parseList('playlistEntries', PLAYLIST_ENTRY_SCHEMA),
    settings: { ...DEFAULT_LAYOUT_SETTINGS, ...lists.settings },
  };
}
