import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { PathSegment } from '@/domain/item';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const MAX_SEGMENT_COUNT = 24;

/** A very deep path keeps its root and its end. The "…" between them leads to the deepest omitted folder. */
function abbreviatePath(path: readonly PathSegment[]): readonly PathSegment[] {
  if (path.length <= MAX_SEGMENT_COUNT) {
    return path;
  }
  const tail = path
    .slice(1 - MAX_SEGMENT_COUNT)
    .map((segment, index) => (index === 0 ? { ...segment, name: '…' } : segment));
  return [...path.slice(0, 1), ...tail];
}

type BreadcrumbProps = { path: readonly PathSegment[]; onSelect: (id: string) => void };

/** Scrolls when it is long, with the last segment visible. */
export function Breadcrumb({ path, onSelect }: BreadcrumbProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const segments = abbreviatePath(path);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="navigation"
      aria-label="Path"
      showsHorizontalScrollIndicator={false}
      fadingEdgeLength={SPACING.xl}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {segments.map((segment, index) => {
        const isCurrent = index === segments.length - 1;
        return (
          <Fragment key={segment.id}>
            {index > 0 && (
              <Text aria-hidden color="textSecondary">
                ›
              </Text>
            )}
            <Touchable label={segment.name} onPress={() => onSelect(segment.id)} style={styles.segment}>
              <Text
                variant={isCurrent ? 'rowTitle' : 'body'}
                color={isCurrent ? 'text' : 'textSecondary'}
                numberOfLines={1}
                style={styles.name}
              >
                {segment.name}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { alignItems: 'center' },
  segment: {
    minWidth: 40,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 180,
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { fontSize: 14, maxWidth: '100%' },
});
