import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutomaticIconView } from '@/components/automatic-icon';
import { NameDialog } from '@/components/name-dialog';
import { validateShareEntry } from '@/domain/share/list-share-entries';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { useDuplicateNotice } from '@/state/use-duplicate-notice';
import { CheckboxRow } from '@/ui/control-rows';
import { IconButton } from '@/ui/icon-button';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { getRowPosition, ListRow } from '@/ui/list-row';
import { SectionTitle } from '@/ui/section';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { describeShareEntry } from './describe-share-entry';
import { ShareDestination } from './share-destination';
import type { ShareForm, ShareRow } from './use-share-form';

function ShareEntryRow({ form, row, onRename }: { form: ShareForm; row: ShareRow; onRename: () => void }): ReactNode {
  const { entry } = row;
  const { typeLabel, detail, icon } = describeShareEntry(entry);
  const duplicateNotice = useDuplicateNotice('url' in entry && !form.isSaving ? entry.url : '');
  const entryError = validateShareEntry(entry);
  const position = getRowPosition(row.index, form.rows.length);
  if (entryError !== null) {
    return (
      <ListRow
        isMultiline
        title={entry.name}
        subtitle={getErrorMessage(entryError)}
        leading={<IconTile icon="alert-circle-outline" color={ACCENT_COLORS.red} />}
        position={position}
      />
    );
  }
  return (
    <CheckboxRow
      title={entry.name}
      subtitle={duplicateNotice ?? `${typeLabel} · ${detail}`}
      leading={<AutomaticIconView icon={icon} size={44} />}
      action={<IconButton icon="pencil-outline" label={`Rename ${entry.name}`} onPress={onRename} />}
      position={position}
      isChecked={row.isSelected}
      onChange={(isSelected) => form.setSelected(row, isSelected)}
    />
  );
}

/** The links or files of a share that has several, each with its own checkbox and name. */
export function ShareEntryList({ form }: { form: ShareForm }): ReactNode {
  const [renamedRow, setRenamedRow] = useState<ShareRow | null>(null);
  return (
    <View style={styles.frame}>
      <FlashList
        data={form.rows}
        extraData={form}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <ShareDestination form={form} />
            <SectionTitle>{`${form.selectedEntries.length} of ${form.rows.length} selected`}</SectionTitle>
          </>
        }
        renderItem={({ item: row }) => <ShareEntryRow form={form} row={row} onRename={() => setRenamedRow(row)} />}
      />
      {renamedRow !== null && (
        <NameDialog
          title="Rename"
          confirmLabel="Rename"
          initialName={renamedRow.entry.name}
          onClose={() => setRenamedRow(null)}
          onConfirm={(name) => {
            form.setName(renamedRow, name);
            setRenamedRow(null);
          }}
        />
      )}
    </View>
  );
}

// The margin is inside the list, so that the chips in its header can scroll to the sheet's edges.
const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN },
});
