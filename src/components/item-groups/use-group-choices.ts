import { useState } from 'react';

import type { Item } from '@/domain/item';

/** Items that a preview proposes to put into one folder. */
export type ItemGroup = {
  key: string;
  name: string;
  /** For example "New folder". */
  destinationLabel: string;
  items: Item[];
};

export type GroupChoices = {
  isAccepted: (group: Pick<ItemGroup, 'key'>) => boolean;
  setAccepted: (group: Pick<ItemGroup, 'key'>, isAccepted: boolean) => void;
  isIncluded: (item: Item) => boolean;
  setIncluded: (item: Item, isIncluded: boolean) => void;
  /** The accepted groups without their excluded items. A group that has none left is omitted. */
  applyChoices: <Group extends Pick<ItemGroup, 'key' | 'items'>>(groups: readonly Group[]) => Group[];
};

/** A flag for each key, true until it is turned off. */
function useFlags(): [isOn: (key: string) => boolean, setOn: (key: string, isOn: boolean) => void] {
  const [flags, setFlags] = useState<ReadonlyMap<string, boolean>>(new Map());
  return [(key) => flags.get(key) ?? true, (key, isOn) => setFlags((current) => new Map(current).set(key, isOn))];
}

/** What the user turned off in a preview. It is kept by key and id, so it survives a refreshed proposal. */
export function useGroupChoices(): GroupChoices {
  const [isKeyAccepted, setKeyAccepted] = useFlags();
  const [isIdIncluded, setIdIncluded] = useFlags();
  const isIncluded = (item: Item): boolean => isIdIncluded(item.id);
  return {
    isAccepted: (group) => isKeyAccepted(group.key),
    setAccepted: (group, isAccepted) => setKeyAccepted(group.key, isAccepted),
    isIncluded,
    setIncluded: (item, isOn) => setIdIncluded(item.id, isOn),
    applyChoices: (groups) =>
      groups
        .filter((group) => isKeyAccepted(group.key))
        .map((group) => ({ ...group, items: group.items.filter(isIncluded) }))
        .filter((group) => group.items.length > 0),
  };
}

export function countGroupedItems(groups: readonly Pick<ItemGroup, 'items'>[]): number {
  return groups.reduce((itemCount, group) => itemCount + group.items.length, 0);
}
