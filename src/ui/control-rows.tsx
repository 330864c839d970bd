import type { ReactNode } from 'react';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { CheckboxMark, RadioMark, SwitchMark } from './selection-marks';
import { useTheme } from './theme-context';

type RowProps = Omit<ListRowProps, 'trailing' | 'onPress' | 'role'>;

/** A row that leads to another screen or a sheet. */
export function NavigationRow({ onPress, ...props }: RowProps & { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      isMultiline
      {...props}
      onPress={() => onPress()}
      trailing={<Icon name="chevron-right" size={22} color={colors.textSecondary} />}
    />
  );
}

type ToggleRowProps<State> = RowProps & { isChecked: State; onChange: (isChecked: boolean) => void };

export function SwitchRow({ isChecked, onChange, ...props }: ToggleRowProps<boolean>): ReactNode {
  return (
    <ListRow
      isMultiline
      {...props}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<SwitchMark isChecked={isChecked} />}
    />
  );
}

export function CheckboxRow({ isChecked, onChange, ...props }: ToggleRowProps<boolean | 'mixed'>): ReactNode {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(isChecked !== true)}
      trailing={<CheckboxMark isChecked={isChecked} />}
    />
  );
}

export function RadioRow({
  isChecked,
  onPress,
  ...props
}: RowProps & { isChecked: boolean; onPress: () => void }): ReactNode {
  return (
    <ListRow
      isMultiline
      {...props}
      role="radio"
      aria-checked={isChecked}
      onPress={() => onPress()}
      trailing={<RadioMark isChecked={isChecked} />}
    />
  );
}
