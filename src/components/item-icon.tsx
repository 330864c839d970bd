import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getAutomaticIcon, getIconColor } from '@/domain/get-automatic-icon';
import { TILE_CORNER_RATIO } from '@/domain/home-screen/launcher-icon';
import type { Item } from '@/domain/item';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import { useInstalledApps } from '@/state/use-installed-apps';
import { useThumbnailUri } from '@/state/use-thumbnail-uri';
import { isIconName, type IconName } from '@/ui/icon';
import { Tile } from '@/ui/icon-tile';
import { useTheme } from '@/ui/theme-context';

import { AppIcon, AutomaticIconView, getGlyphSize } from './automatic-icon';
import { MovingGlyph } from './item-appearance/moving-glyph';
import { FallbackImage, StoredImage } from './stored-image';

type ItemIconProps = { item: Item; size?: number; isOnTint?: boolean };
type SizedIconProps = ItemIconProps & { size: number };

function getImageStyle(size: number): { width: number; height: number; borderRadius: number } {
  return { width: size, height: size, borderRadius: size * TILE_CORNER_RATIO };
}

function DefaultIcon({ item, size, isOnTint }: SizedIconProps): ReactNode {
  const thumbnailUri = useThumbnailUri(item);
  const icon = <AutomaticIconView icon={getAutomaticIcon(item)} size={size} isOnTint={isOnTint} />;
  return thumbnailUri === null ? (
    icon
  ) : (
    <FallbackImage uri={thumbnailUri} fallback={icon} style={getImageStyle(size)} />
  );
}

function GlyphIcon({ item, glyph, size, isOnTint }: SizedIconProps & { glyph: IconName }): ReactNode {
  const { colors, getTones } = useTheme();
  const tones = getTones(getIconColor(getAutomaticIcon(item)));
  return (
    <Tile size={size} backgroundColor={isOnTint ? colors.surface : tones.container}>
      <MovingGlyph name={glyph} size={getGlyphSize(size)} color={tones.onContainer} motionId={item.iconMotion} />
    </Tile>
  );
}

/** A custom icon stores only the package name, and the app may exist only in the work profile. */
function PackageIcon({
  packageName,
  size,
  fallback,
}: {
  packageName: string;
  size: number;
  fallback: ReactNode;
}): ReactNode {
  const apps = useInstalledApps().data;
  const app = apps?.get(packageName) ?? [...(apps?.values() ?? [])].find((other) => other.packageName === packageName);
  return app === undefined ? fallback : <AppIcon app={app} size={size} fallback={fallback} />;
}

/** The automatic icon is also the fallback for a custom one whose glyph, file or app is absent. */
function IconContent({ item, size, isOnTint }: SizedIconProps): ReactNode {
  const { iconKind } = item;
  const iconRef = item.iconRef ?? '';
  const automaticIcon = <DefaultIcon item={item} size={size} isOnTint={isOnTint} />;
  if (iconKind === 'glyph' && isIconName(iconRef)) {
    return <GlyphIcon item={item} glyph={iconRef} size={size} isOnTint={isOnTint} />;
  }
  if (iconKind === 'image' && isAppFileReference(iconRef)) {
    return <StoredImage reference={iconRef} fallback={automaticIcon} style={getImageStyle(size)} />;
  }
  if (iconKind === 'app') {
    return <PackageIcon packageName={iconRef} size={size} fallback={automaticIcon} />;
  }
  return automaticIcon;
}

export function ItemIcon({ item, size = 44, isOnTint }: ItemIconProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <View aria-hidden style={item.isInstalled === false && { filter: 'grayscale(1)', opacity: isDark ? 0.8 : 0.55 }}>
      <IconContent item={item} size={size} isOnTint={isOnTint} />
    </View>
  );
}
