import { DEFAULT_FOLDER_STYLE } from '@/domain/folder-style';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';
import { appendItem } from '@/services/append-items';

import { SAMPLE_LAYOUT } from './sample-layout';

/** Appends the sample layout to the root. */
export function loadSampleLayout(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
): Promise<void> {
  return dependencies.database.runTransaction(async (transaction) => {
    const queue = SAMPLE_LAYOUT.map((node) => ({ parentId: ROOT_FOLDER_ID, node }));
    for (const { parentId, node } of queue) {
      const draft = node.style
        ? { ...node.draft, folderStyle: { ...DEFAULT_FOLDER_STYLE, ...node.style } }
        : node.draft;
      const item = await appendItem(dependencies, transaction, { parentId, draft });
      queue.push(...(node.children ?? []).map((child) => ({ parentId: item.id, node: child })));
    }
  });
}
