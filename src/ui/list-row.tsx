import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, ROW_GAP, ROW_HEIGHT, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

export type RowPosition = { isFirst: boolean; isLast: boolean };

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** The corners and gap of one row in a virtualized group. */
export function getRowShape({ isFirst, isLast }: RowPosition): ViewStyle {
  const topRadius = isFirst ? RADIUS.panel : RADIUS.row;
  const bottomRadius = isLast ? RADIUS.panel : RADIUS.row;
  return {
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
    marginBottom: ROW_GAP,
  };
}

export type ListRowProps = Omit<TouchableProps, 'label' | 'style' | 'children'> & {
  title: string;
  subtitle?: string | null;
  /** Replaces the default text, for example to highlight matches. `title` and `subtitle` still label the row. */
  content?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Decoration inside the pressable area. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  action?: ReactNode;
  /** For a row in a virtualized list. Static rows go in a `RowGroup`. */
  position?: RowPosition;
  isHighlighted?: boolean;
  isDanger?: boolean;
  /** Lets the texts wrap instead of truncating. */
  isMultiline?: boolean;
  isDense?: boolean;
};

export function ListRow({
  title,
  subtitle,
  content,
  icon,
  leading,
  trailing,
  action,
  position,
  isHighlighted,
  isDanger,
  isMultiline,
  isDense,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const lineCount = isMultiline ? undefined : 1;
  const bodyStyle = [
    styles.body,
    isDense && styles.denseBody,
    Boolean(leading) && styles.bodyWithLeading,
    Boolean(action) && styles.bodyWithAction,
  ];
  const body = (
    <>
      {leading ?? (icon && <Icon name={icon} color={isDanger ? colors.error : colors.textSecondary} />)}
      <View style={styles.texts}>
        {content ?? (
          <>
            <Text variant="rowTitle" color={isDanger ? 'error' : 'text'} numberOfLines={lineCount}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="secondary" color="textSecondary" numberOfLines={lineCount}>
                {subtitle}
              </Text>
            ) : null}
          </>
        )}
      </View>
      {trailing}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        position && getRowShape(position),
        { backgroundColor: isHighlighted ? colors.primaryContainer : colors.surface },
      ]}
    >
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} label={subtitle ? `${title}, ${subtitle}` : title} style={bodyStyle}>
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.row, overflow: 'hidden' },
  body: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  denseBody: { minHeight: 54 },
  bodyWithLeading: { gap: 14 },
  bodyWithAction: { paddingRight: 0 },
  texts: { flex: 1, gap: 1 },
  action: { paddingRight: SPACING.xs },
});
