import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ItemGroupCard } from './item-group-card';
import { ItemGroupSheet } from './item-group-sheet';
import type { GroupChoices, ItemGroup } from './use-group-choices';

type ItemGroupListProps = {
  groups: ItemGroup[];
  choices: GroupChoices;
  header?: ReactElement;
  footer?: ReactElement;
  onRename?: (group: ItemGroup) => void;
};

/** A preview in which the user accepts or rejects each group and excludes single items. */
export function ItemGroupList({ groups, choices, header, footer, onRename }: ItemGroupListProps): ReactNode {
  const [reviewedKey, setReviewedKey] = useState<string | null>(null);
  const reviewedGroup = groups.find((group) => group.key === reviewedKey);
  return (
    <>
      <FlashList
        data={groups}
        keyExtractor={(group) => group.key}
        // Otherwise the list takes the first tap in a sheet that `header` opens, while the keyboard is up.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={({ item: group }) => (
          <ItemGroupCard group={group} choices={choices} onReview={() => setReviewedKey(group.key)} />
        )}
      />
      {reviewedGroup && (
        <ItemGroupSheet
          group={reviewedGroup}
          choices={choices}
          onRename={onRename && (() => onRename(reviewedGroup))}
          onClose={() => setReviewedKey(null)}
        />
      )}
    </>
  );
}
