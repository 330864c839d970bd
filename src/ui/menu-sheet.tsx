import type { ReactNode } from 'react';

import type { IconName } from './icon';
import { ListRow } from './list-row';
import { RowGroup } from './section';
import { Sheet } from './sheet';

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

/** A sheet of actions. It closes before it runs the chosen one. */
export function MenuSheet({ title, subtitle, actionGroups, onClose }: MenuSheetProps): ReactNode {
  const groups = actionGroups
    .map((group) => group.filter((action) => action !== false))
    .filter((group) => group.length > 0);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {groups.map((actions, groupIndex) => (
        <RowGroup key={groupIndex}>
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
      ))}
    </Sheet>
  );
}
