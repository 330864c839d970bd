import { useCallback } from 'react';

import type { Item } from '@/domain/item';
import { openItem } from '@/services/open-item';

import { useShowFolder } from './browser-store';
import { useServiceMutation } from './use-service-mutation';

/** Returns a stable function that opens any item, and tells the user when it cannot be opened. */
export function useOpenItem(): (item: Item) => void {
  const showFolder = useShowFolder();
  const { run } = useServiceMutation(openItem);
  return useCallback((item) => (item.type === 'folder' ? showFolder(item.id) : run(item)), [showFolder, run]);
}
