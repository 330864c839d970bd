import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorScheme } from '@/domain/home-screen/home-screen-theme';
import type { WidgetAction, WidgetMessage, WidgetPicture, WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';
import { Text } from '@/ui/text';
import { RADIUS, SPACING } from '@/ui/tokens';

import { StillGlows } from './still-glows';
import { WidgetGridView } from './widget-grid-view';
import { WidgetTouchArea } from './widget-touch-area';

/** About the width of a launcher's grid on a phone. */
const MAX_WIDTH = 380;
const MAX_COLUMN_WIDTHS = { stacked: 96, inline: 190, inlineCompact: 190 };

type DrawingProps = { scheme: ColorScheme; onAction?: (action: WidgetAction, itemLink?: string) => void };

function PictureView({ picture }: { picture: WidgetPicture }): ReactNode {
  if (picture.kind === 'glows') {
    return <StillGlows glows={picture.glows} />;
  }
  return (
    <>
      <Image accessibilityLabel="" source={{ uri: picture.uri }} autoplay={false} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: picture.scrimColor }]} />
    </>
  );
}

function MessageView({ message, scheme, onAction }: DrawingProps & { message: WidgetMessage }): ReactNode {
  const { text, textColor, button } = message;
  return (
    <WidgetTouchArea
      label={`${text}. ${button.label}`}
      onPress={onAction && (() => onAction(button.action))}
      style={styles.message}
    >
      <Text isCentered numberOfLines={2} allowFontScaling={false} style={[styles.text, { color: textColor[scheme] }]}>
        {text}
      </Text>
      <View style={[styles.button, { backgroundColor: button.color[scheme] }]}>
        <Text variant="rowTitle" allowFontScaling={false} style={[styles.text, { color: button.labelColor[scheme] }]}>
          {button.label}
        </Text>
      </View>
    </WidgetTouchArea>
  );
}

/** Draws a snapshot as `WidgetRenderer.kt` does, at the size that its grid needs. */
export function WidgetView({ snapshot, ...props }: DrawingProps & { snapshot: WidgetSnapshot }): ReactNode {
  const { background, content } = snapshot;
  const gridWidth = content.kind === 'grid' ? content.columnCount * MAX_COLUMN_WIDTHS[content.cellLayout] : MAX_WIDTH;
  return (
    <View
      style={[
        styles.widget,
        { maxWidth: Math.min(gridWidth, MAX_WIDTH), backgroundColor: background?.color[props.scheme] },
      ]}
    >
      {background?.picture && <PictureView picture={background.picture} />}
      {content.kind === 'grid' ? (
        <WidgetGridView {...props} grid={content} />
      ) : (
        <MessageView {...props} message={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { width: '100%', padding: SPACING.sm, borderRadius: RADIUS.panel, overflow: 'hidden' },
  message: {
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.icon,
  },
  text: { fontSize: 14 },
  button: { height: 36, paddingHorizontal: SPACING.lg, justifyContent: 'center', borderRadius: RADIUS.pill },
});
