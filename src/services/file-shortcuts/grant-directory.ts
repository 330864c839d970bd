import type { Dependencies } from '@/ports/dependencies';
import type { PickedDirectory } from '@/ports/document-picker';

export class GrantLimitError extends Error {
  constructor(readonly maxGrantCount: number) {
    super(`another grant would exceed maxGrantCount=${maxGrantCount}`);
  }
}

/** Opens the directory picker, unless its grant would make Android drop an older one. */
export async function grantDirectory({
  documentPicker,
  uriGrants,
}: Pick<Dependencies, 'documentPicker' | 'uriGrants'>): Promise<PickedDirectory | null> {
  if ((await uriGrants.listGrants()).length >= uriGrants.getMaxGrantCount()) {
    throw new GrantLimitError(uriGrants.getMaxGrantCount());
  }
  return documentPicker.pickDirectory();
}
