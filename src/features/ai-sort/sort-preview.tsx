import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ItemGroupList } from '@/components/item-groups/item-group-list';
import { countGroupedItems, type ItemGroup } from '@/components/item-groups/use-group-choices';
import { NameDialog } from '@/components/name-dialog';
import { formatCount } from '@/domain/format';
import type { SortProposal } from '@/services/ai-sort/propose-sort';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import type { SortDraft } from './use-sort-draft';

export function SortPreview({ proposal, draft }: { proposal: SortProposal; draft: SortDraft }): ReactNode {
  const [renamedGroup, setRenamedGroup] = useState<ItemGroup | null>(null);
  const ungroupedCount = proposal.looseItemCount - countGroupedItems(draft.groups);
  const ungroupedNote =
    ungroupedCount > 0
      ? `${formatCount(ungroupedCount, 'item fits no group and stays', 'items fit no group and stay')} in ${proposal.folder.name}. `
      : '';
  return (
    <>
      <ItemGroupList
        groups={draft.groups}
        choices={draft.choices}
        onRename={setRenamedGroup}
        footer={
          <Text variant="secondary" color="textSecondary" isCentered style={styles.note}>
            {`${ungroupedNote}Sorting happens on this phone.`}
          </Text>
        }
      />
      {renamedGroup && (
        <NameDialog
          title="Rename group"
          confirmLabel="Rename"
          initialName={renamedGroup.name}
          onClose={() => setRenamedGroup(null)}
          onConfirm={(name) => {
            draft.renameGroup(renamedGroup.key, name);
            setRenamedGroup(null);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
