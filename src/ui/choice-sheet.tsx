import { useState, type ReactNode } from 'react';

import { NavigationRow, RadioRow } from './control-rows';
import type { IconName } from './icon';
import { RowGroup } from './section';
import { Sheet } from './sheet';

export type Choice<Value> = { value: Value; label: string; description?: string; icon?: IconName };

type ChoiceProps<Value> = {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {choices.map((choice) => (
          <RadioRow
            key={choice.label}
            isDense
            title={choice.label}
            subtitle={choice.description}
            icon={choice.icon}
            isChecked={choice.value === value}
            onPress={() => {
              onClose();
              onChange(choice.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** A row that shows the current choice and opens a `ChoiceSheet`. */
export function ChoiceRow<Value>({ icon, ...props }: ChoiceProps<Value> & { icon?: IconName }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const currentChoice = props.choices.find((choice) => choice.value === props.value);
  return (
    <>
      <NavigationRow icon={icon} title={props.title} subtitle={currentChoice?.label} onPress={() => setOpen(true)} />
      {isOpen && <ChoiceSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
