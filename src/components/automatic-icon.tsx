import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WHITE } from '@/domain/appearance/color';
import type { AutomaticIcon } from '@/domain/get-automatic-icon';
import { getAppKey, type AppIdentity } from '@/domain/installed-app';
import { useDependencies } from '@/state/dependencies-context';
import { useAppIconUri } from '@/state/use-installed-apps';
import { Icon } from '@/ui/icon';
import { Tile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS } from '@/ui/tokens';

import { FallbackImage } from './stored-image';

/** The size of a glyph or favicon as a fraction of its tile. */
const CONTENT_SCALE = 0.55;

export function getGlyphSize(tileSize: number): number {
  return Math.round(tileSize * CONTENT_SCALE);
}

type SizeProps = {
  size: number;
  /** Draws tiles in the surface color, because their own tones would clash with the folder tile below. */
  isOnTint?: boolean;
};

export function AppIcon({
  app,
  size,
  fallback = null,
}: {
  app: AppIdentity;
  size: number;
  fallback?: ReactNode;
}): ReactNode {
  const uri = useAppIconUri(app);
  if (uri === null) {
    return fallback;
  }
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={getAppKey(app)}
      cachePolicy="memory"
      style={{ width: size, height: size }}
    />
  );
}

function TonalIcon({
  icon,
  size,
  isOnTint,
}: SizeProps & { icon: Extract<AutomaticIcon, { kind: 'glyph' | 'text' }> }): ReactNode {
  const { colors, getTones } = useTheme();
  const tones = getTones(icon.color);
  const fontSize = size * (icon.kind === 'text' && icon.text.length > 2 ? 0.27 : 0.4);
  return (
    <Tile size={size} backgroundColor={isOnTint ? colors.surface : tones.container}>
      {icon.kind === 'glyph' ? (
        <Icon name={icon.glyph} size={getGlyphSize(size)} color={tones.onContainer} />
      ) : (
        <Text
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize, lineHeight: fontSize * 1.4, color: tones.onContainer }}
        >
          {icon.text}
        </Text>
      )}
    </Tile>
  );
}

export function AutomaticIconView({ icon, size, isOnTint }: SizeProps & { icon: AutomaticIcon }): ReactNode {
  const { colors } = useTheme();
  const { appFiles } = useDependencies();
  switch (icon.kind) {
    case 'app':
      return (
        <AppIcon
          app={icon.app}
          size={size}
          fallback={
            <View style={styles.round}>
              <AutomaticIconView icon={icon.fallback} size={size} isOnTint={isOnTint} />
            </View>
          }
        />
      );
    case 'embedded':
      // Favicons are drawn for a light tab bar, so the tile is light in both themes.
      return (
        <Tile size={size} backgroundColor={isOnTint ? WHITE : '#ecedf5'}>
          <FallbackImage
            uri={icon.dataUri}
            fallback={<Icon name="web" size={getGlyphSize(size)} color={colors.outline} />}
            contentFit="contain"
            style={{ width: size * CONTENT_SCALE, height: size * CONTENT_SCALE }}
          />
        </Tile>
      );
    case 'thumbnail':
      return (
        <Tile size={size} backgroundColor={colors.outline}>
          <Image
            accessibilityLabel=""
            source={{ uri: appFiles.getUri(icon.reference) }}
            recyclingKey={icon.reference}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
          <Icon name="play" size={getGlyphSize(size)} color={WHITE} />
        </Tile>
      );
    case 'video':
      return (
        <Tile size={size} backgroundColor={icon.color}>
          <LinearGradient
            colors={['#ffffff26', '#00000080']}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
          <Icon name="play" size={getGlyphSize(size)} color={WHITE} />
        </Tile>
      );
    case 'glyph':
    case 'text':
      return <TonalIcon icon={icon} size={size} isOnTint={isOnTint} />;
  }
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
