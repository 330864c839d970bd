import type { Item } from '@/domain/item';

type DocumentActions = {
  /** Opens the system picker and adds a shortcut for each picked file. */
  addDocuments: (request: { parentId: string; type: 'document' | 'file' }) => void;
  /** Opens the system picker for a shortcut's new target. The caller stores it. */
  pickTarget: () => Promise<Pick<Item, 'target' | 'fileInfo'> | null>;
  /** Copies an app-owned file to a location that the user picks. */
  saveToDevice: (item: Item) => void;
  /** Shares any items, folders with their content, through the system share sheet. */
  shareItems: (itemIds: string[]) => void;
};

export function useDocumentActions(): DocumentActions {
  return {
    addDocuments: () => undefined,
    pickTarget: async () => null,
    saveToDevice: () => undefined,
    shareItems: () => undefined,
  };
}
