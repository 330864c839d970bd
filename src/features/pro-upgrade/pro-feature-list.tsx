import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/ui/icon';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';
import { useTheme } from '@/ui/theme-context';

const FEATURES: { icon: IconName; color: string; title: string; description: string }[] = [
  {
    icon: 'creation-outline',
    color: ACCENT_COLORS.purple,
    title: 'Animated backgrounds',
    description: 'Slow, glowing color behind any folder',
  },
  {
    icon: 'tray-arrow-up',
    color: ACCENT_COLORS.blue,
    title: 'Export your layout',
    description: 'As one file, or as bookmarks for any browser',
  },
  {
    icon: 'tray-arrow-down',
    color: ACCENT_COLORS.green,
    title: 'Import on another phone',
    description: 'Folders, colors, icons and fonts come along',
  },
  {
    icon: 'calendar-sync-outline',
    color: ACCENT_COLORS.amber,
    title: 'Weekly export',
    description: 'A full copy, saved where you choose',
  },
];

export function ProFeatureList({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <RowGroup>
      {FEATURES.map(({ icon, color, title, description }) => (
        <ListRow
          key={title}
          isMultiline
          title={title}
          subtitle={description}
          leading={<IconTile icon={icon} color={color} />}
          trailing={isUnlocked && <Icon name="check-circle" size={22} color={colors.primary} />}
        />
      ))}
    </RowGroup>
  );
}
