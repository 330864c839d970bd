function createUpdate(tableName: string): string {
  return `UPDATE ${tableName} SET targetKey = 'https://www.youtube.com/watch?v=' || target
    WHERE type = 'video' AND target NOT GLOB '*:*'`;
}

/** A video that is stored by its id is a duplicate of the link to its page. */
export const KEY_VIDEOS_BY_URL = `${createUpdate('items')}; ${createUpdate('trashedItems')}`;
