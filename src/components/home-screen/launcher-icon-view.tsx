import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorScheme } from '@/domain/home-screen/home-screen-theme';
import { TILE_CORNER_RATIO, type IconSymbol, type LauncherIcon } from '@/domain/home-screen/launcher-icon';
import { Icon, isIconName } from '@/ui/icon';
import { Text } from '@/ui/text';

type DrawingProps = { size: number; scheme: ColorScheme };

function SymbolView({ symbol, size, scheme }: DrawingProps & { symbol: IconSymbol }): ReactNode {
  const fontSize = Math.round(size * symbol.scale);
  const color = symbol.color[scheme];
  if (symbol.kind === 'glyph') {
    return isIconName(symbol.name) && <Icon name={symbol.name} size={fontSize} color={color} />;
  }
  return (
    <Text variant="label" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.4, color }}>
      {symbol.text}
    </Text>
  );
}

/** Draws a `LauncherIcon` as `IconPainter.kt` does. */
export function LauncherIconView({ icon, size, scheme }: DrawingProps & { icon: LauncherIcon }): ReactNode {
  const { tileColor, image, symbol, fallback } = icon;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isGlyphUnknown = symbol?.kind === 'glyph' && !isIconName(symbol.name);
  if (fallback !== null && (isGlyphUnknown || image?.uri === failedUri)) {
    return <LauncherIconView icon={fallback} size={size} scheme={scheme} />;
  }
  const imageSize = size * (image?.scale ?? 0);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * TILE_CORNER_RATIO, backgroundColor: tileColor?.[scheme] },
      ]}
    >
      {image && (
        <Image
          accessibilityLabel=""
          source={{ uri: image.uri }}
          autoplay={false}
          onError={() => setFailedUri(image.uri)}
          style={[styles.image, { width: imageSize, height: imageSize, borderRadius: imageSize * image.cornerRatio }]}
        />
      )}
      {symbol && <SymbolView symbol={symbol} size={size} scheme={scheme} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
});
