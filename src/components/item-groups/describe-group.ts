import { formatCount, formatNumber } from '@/domain/format';

import type { ItemGroup } from './use-group-choices';

/** "New folder · 5 items", or "New folder · 4 of 5 items" once one is excluded. */
export function describeGroup({ destinationLabel, items }: ItemGroup, includedCount: number): string {
  const prefix = includedCount < items.length ? `${formatNumber(includedCount)} of ` : '';
  return `${destinationLabel} · ${prefix}${formatCount(items.length, 'item')}`;
}
