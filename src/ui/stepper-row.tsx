import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { Text } from './text';

type StepperRowProps = {
  /** A plural noun, which also labels the buttons: "Rows" gives "Fewer rows" and "More rows". */
  title: string;
  icon: IconName;
  value: number;
  minValue: number;
  maxValue: number;
  onChange: (value: number) => void;
};

export function StepperRow({ title, icon, value, minValue, maxValue, onChange }: StepperRowProps): ReactNode {
  const noun = title.toLowerCase();
  return (
    <ListRow
      isMultiline
      isDense
      title={title}
      icon={icon}
      action={
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={`Fewer ${noun}`}
            isDisabled={value <= minValue}
            onPress={() => onChange(value - 1)}
          />
          <Text aria-live="polite" variant="button" isCentered style={styles.value}>
            {value}
          </Text>
          <IconButton
            icon="plus"
            label={`More ${noun}`}
            isDisabled={value >= maxValue}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 24 },
});
