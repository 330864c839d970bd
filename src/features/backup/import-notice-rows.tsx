import type { ReactNode } from 'react';

import { formatCount, formatNumber } from '@/domain/format';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';

const MAX_LISTED_NAME_COUNT = 4;

export function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} and ${formatNumber(otherCount)} more` : listedNames;
}

export function AbsentAppsRow({ appNames }: { appNames: readonly string[] }): ReactNode {
  return (
    appNames.length > 0 && (
      <ListRow
        isMultiline
        leading={<IconTile icon="cellphone-arrow-down" color={ACCENT_COLORS.purple} />}
        title={`${formatCount(appNames.length, 'app')} not installed`}
        subtitle={`${formatNames(appNames)}. ${appNames.length === 1 ? 'Its shortcut opens' : 'Their shortcuts open'} the store.`}
      />
    )
  );
}

export function MissingFilesRow({ fileCount }: { fileCount: number }): ReactNode {
  return (
    fileCount > 0 && (
      <ListRow
        isMultiline
        leading={<IconTile icon="image-off-outline" color={ACCENT_COLORS.amber} />}
        title={`${formatCount(fileCount, 'image or font', 'images or fonts')} missing`}
        subtitle="The automatic look is used instead."
      />
    )
  );
}
