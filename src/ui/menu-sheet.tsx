import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './icon';
import { ListRow } from './list-row';
import { RowGroup } from './section';
import { Sheet } from './sheet';
import { SPACING } from './tokens';
import { useIsPhoneLandscape } from './use-is-phone-landscape';

export type MenuAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDanger?: boolean;
};

type MenuSheetProps = {
  title: string;
  subtitle?: string;
  /** Each inner array is one visual group. `false` omits an action. */
  actionGroups: (MenuAction | false)[][];
  onClose: () => void;
};

function ActionGroup({ actions, onClose }: { actions: MenuAction[]; onClose: () => void }): ReactNode {
  return (
    <RowGroup>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          isDense
          isMultiline
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          isDanger={action.isDanger}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </RowGroup>
  );
}

/** A sheet of actions. It closes before it runs the chosen one. In landscape, the groups alternate between two columns. */
export function MenuSheet({ title, subtitle, actionGroups, onClose }: MenuSheetProps): ReactNode {
  const groups = actionGroups
    .map((group) => group.filter((action) => action !== false))
    .filter((group) => group.length > 0)
    .map((actions, index) => <ActionGroup key={index} actions={actions} onClose={onClose} />);
  const hasColumns = useIsPhoneLandscape() && groups.length > 1;
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {hasColumns ? (
        <View style={styles.columns}>
          <View style={styles.column}>{groups.filter((_, index) => index % 2 === 0)}</View>
          <View style={styles.column}>{groups.filter((_, index) => index % 2 === 1)}</View>
        </View>
      ) : (
        groups
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.sm },
});
