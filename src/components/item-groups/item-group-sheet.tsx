import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { describeItem } from '@/domain/describe-item';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { CheckboxRow } from '@/ui/control-rows';
import { getRowPosition } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { ItemIcon } from '../item-icon';
import { describeGroup } from './describe-group';
import type { GroupChoices, ItemGroup } from './use-group-choices';

type ItemGroupSheetProps = { group: ItemGroup; choices: GroupChoices; onRename?: () => void; onClose: () => void };

/** Every item of a group, each with a checkbox that excludes it. */
export function ItemGroupSheet({ group, choices, onRename, onClose }: ItemGroupSheetProps): ReactNode {
  const { name, items } = group;
  return (
    <Sheet
      isFullHeight
      title={name}
      subtitle={describeGroup(group, items.filter(choices.isIncluded).length)}
      onClose={onClose}
      footer={
        <ButtonRow>
          {onRename && <Button variant="tonal" icon="pencil-outline" label="Rename" onPress={onRename} />}
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <CheckboxRow
            title={item.name}
            subtitle={describeItem(item)}
            leading={<ItemIcon item={item} />}
            position={getRowPosition(index, items.length)}
            isChecked={choices.isIncluded(item)}
            onChange={(isChecked) => choices.setIncluded(item, isChecked)}
          />
        )}
      />
    </Sheet>
  );
}
