import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/format';

const COUNTS = [1_000, 10_000, 100_000];

type BulkButtonsProps = { getLabel: (formattedCount: string) => string; onPress: (count: number) => void };

/** One button for each input size at which the app is timed. */
export function BulkButtons({ getLabel, onPress }: BulkButtonsProps): ReactNode {
  return COUNTS.map((count) => (
    <button key={count} onClick={() => onPress(count)}>
      {getLabel(formatNumber(count))}
    </button>
  ));
}
