import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Wallpaper } from '@/components/home-screen/wallpaper';
import { WidgetView } from '@/components/home-screen/widget-view';
import { ErrorBanner } from '@/components/inline-error';
import type { WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';
import { useWidgetSnapshot } from '@/state/home-screen-queries';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/use-is-short-window';

// Fixed, so that the controls below do not move while the grid grows.
const PREVIEW_HEIGHT = 248;
const SHORT_WINDOW_PREVIEW_HEIGHT = 208;

function describeSnapshot({ content }: WidgetSnapshot): string {
  return content.kind === 'grid' ? content.cells.map((cell) => cell.label).join(', ') : content.text;
}

function FittedWidget({ snapshot, maxHeight }: { snapshot: WidgetSnapshot; maxHeight: number }): ReactNode {
  const { isDark } = useTheme();
  const [height, setHeight] = useState(maxHeight);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.widget, { transform: [{ scale: Math.min(1, maxHeight / height) }] }]}
    >
      <WidgetView snapshot={snapshot} scheme={isDark ? 'dark' : 'light'} />
    </View>
  );
}

type WidgetPreviewProps = { settings: WidgetSettings; isInRowGroup?: boolean };

/** The snapshot that the launcher would get for `settings`. */
export function WidgetPreview({ settings, isInRowGroup }: WidgetPreviewProps): ReactNode {
  const height = useIsShortWindow() ? SHORT_WINDOW_PREVIEW_HEIGHT : PREVIEW_HEIGHT;
  const { data: snapshot, error, refetch } = useWidgetSnapshot(settings);
  if (error !== null) {
    return (
      <ErrorBanner
        title="Can't show the preview"
        error={error}
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <View accessible role="img" aria-label={`Widget preview: ${snapshot ? describeSnapshot(snapshot) : 'loading'}`}>
      <Wallpaper style={[{ height }, isInRowGroup && styles.wallpaperInRowGroup]}>
        {snapshot ? (
          <FittedWidget snapshot={snapshot} maxHeight={height - 2 * SPACING.md} />
        ) : (
          <View style={styles.skeleton} />
        )}
      </Wallpaper>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaperInRowGroup: { borderRadius: RADIUS.row },
  widget: { alignSelf: 'stretch', alignItems: 'center' },
  skeleton: { alignSelf: 'stretch', flex: 1, borderRadius: RADIUS.panel, backgroundColor: '#ffffff26' },
});
