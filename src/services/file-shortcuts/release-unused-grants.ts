import { selectReferencedGrantUris } from '@/database/file-shortcuts';
import { selectSettings } from '@/database/settings';
import { getTreeUri } from '@/domain/files/storage-location';
import type { Dependencies } from '@/ports/dependencies';

/** Releases the grants from before `grantedBefore` that no item, Trash entry, local backup or setting references. */
export async function releaseUnusedGrants(
  { database, uriGrants }: Pick<Dependencies, 'database' | 'uriGrants'>,
  { grantedBefore }: { grantedBefore: number },
): Promise<void> {
  const { weeklyExportDirectoryUri, grantedDirectoryUris, editorDraft } = await selectSettings(database);
  const draftTarget = editorDraft?.changes.target ?? '';
  const referencedUris = new Set([
    ...(await selectReferencedGrantUris(database)),
    ...grantedDirectoryUris,
    weeklyExportDirectoryUri,
    getTreeUri(draftTarget) ?? draftTarget,
  ]);
  for (const { uri, grantedAt } of await uriGrants.listGrants()) {
    if (grantedAt < grantedBefore && !referencedUris.has(uri)) {
      await uriGrants.releaseGrant(uri);
    }
  }
}
