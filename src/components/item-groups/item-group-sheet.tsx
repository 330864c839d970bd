import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { describeItem } from '@/domain/describe-item';
import type { Item } from '@/domain/item';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { CheckboxRow } from '@/ui/control-rows';
import { getRowPosition } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { ItemIcon } from '../item-icon';
import { describeGroup } from './describe-group';
import type { GroupChoices, ItemGroup } from './use-group-choices';

/** A longer list is virtualized, which needs a sheet of fixed height. */
const MAX_SHORT_LIST_LENGTH = 8;

type ItemGroupSheetProps = { group: ItemGroup; choices: GroupChoices; onRename?: () => void; onClose: () => void };

/** Every item of a group, each with a checkbox that excludes it. */
export function ItemGroupSheet({ group, choices, onRename, onClose }: ItemGroupSheetProps): ReactNode {
  const { name, items } = group;
  const isLong = items.length > MAX_SHORT_LIST_LENGTH;
  const renderRow = (item: Item, index: number): ReactElement => (
    <CheckboxRow
      title={item.name}
      subtitle={describeItem(item)}
      leading={<ItemIcon item={item} />}
      position={getRowPosition(index, items.length)}
      isChecked={choices.isIncluded(item)}
      onChange={(isChecked) => choices.setIncluded(item, isChecked)}
    />
  );
  return (
    <Sheet
      isFullHeight={isLong}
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
      {isLong ? (
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => renderRow(item, index)}
        />
      ) : (
        <View>
          {items.map((item, index) => (
            <Fragment key={item.id}>{renderRow(item, index)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}
