// Literal values only: a released migration must not change when a constant does.

const ITEM_COLUMNS = `
  id TEXT NOT NULL,
  parentId TEXT,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  originalTitle TEXT,
  target TEXT NOT NULL,
  profileId TEXT,
  iconKind TEXT NOT NULL,
  iconRef TEXT,
  iconMotion TEXT,
  thumbnailRef TEXT,
  nameColor TEXT,
  sortIndex INTEGER NOT NULL,
  source TEXT NOT NULL,
  sourceRef TEXT,
  isInstalled INTEGER,
  fileInfo TEXT,
  folderStyle TEXT,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  openedAt INTEGER,
  targetKey TEXT NOT NULL,
  searchName TEXT NOT NULL,
  searchWords TEXT NOT NULL DEFAULT '',
  searchDetails TEXT NOT NULL,
  embeddedIcon TEXT`;

export const CREATE_SCHEMA = `
CREATE TABLE items (${ITEM_COLUMNS}, PRIMARY KEY (id));
CREATE INDEX itemsByParent ON items (parentId, type <> 'folder', sortIndex);
CREATE INDEX itemsByTarget ON items (targetKey);
CREATE INDEX itemsByOpenedAt ON items (openedAt) WHERE openedAt IS NOT NULL;
-- Covers search, so that a scan never reads the embedded icons. Its prefix also finds the items of one type.
CREATE INDEX itemsForSearch ON items (type, searchName, searchWords, searchDetails);

INSERT INTO items (id, type, name, target, iconKind, sortIndex, source, folderStyle, createdAt, updatedAt, targetKey, searchName, searchDetails)
VALUES (
  '00000000-0000-4000-8000-000000000000', 'folder', 'Root', '', 'auto', 0, 'manual',
  '{"backgroundKind":"none","backgroundColor":null,"backgroundImageRef":null,"animationId":null,"folderColor":null,"font":null,"viewMode":null,"sortMode":"manual"}',
  0, 0, '', 'root', ''
);

-- Deleted rows leave "items", so no query on the tree needs a filter. One deletionId is one user action, and
-- trashRootId is the deleted item whose subtree holds the row.
CREATE TABLE trashedItems (
  deletionId TEXT NOT NULL,
  trashRootId TEXT NOT NULL,
  deletedAt INTEGER NOT NULL,
  ${ITEM_COLUMNS},
  PRIMARY KEY (deletionId, trashRootId, id)
);
CREATE INDEX trashRootsByDeletedAt ON trashedItems (deletedAt) WHERE id = trashRootId;

CREATE TABLE settings (name TEXT PRIMARY KEY, jsonValue TEXT NOT NULL);

-- installedAt is NULL for an app that only a previous phone has listed.
CREATE TABLE knownApps (appKey TEXT PRIMARY KEY, installedAt INTEGER);

CREATE TABLE playlistLinks (
  folderId TEXT PRIMARY KEY,
  playlistId TEXT NOT NULL,
  title TEXT NOT NULL,
  lastSyncedAt INTEGER,
  status TEXT NOT NULL,
  failureReason TEXT
);

-- Every entry that a sync has seen. An entry without an item in the folder was moved or deleted by the user.
CREATE TABLE playlistEntries (
  folderId TEXT NOT NULL,
  entryId TEXT NOT NULL,
  videoId TEXT NOT NULL,
  upstreamTitle TEXT NOT NULL,
  PRIMARY KEY (folderId, entryId)
);

CREATE TABLE backups (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  fileName TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  itemCount INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL
);

-- The app files and document URIs that a local backup needs, which cleanup must keep.
CREATE TABLE backupReferences (backupId TEXT NOT NULL, reference TEXT NOT NULL, PRIMARY KEY (backupId, reference));

CREATE TABLE widgetConfigs (
  widgetId INTEGER PRIMARY KEY,
  folderId TEXT NOT NULL,
  columnCount INTEGER NOT NULL,
  rowCount INTEGER NOT NULL,
  orientation TEXT NOT NULL,
  showBackground INTEGER NOT NULL
);
`;
