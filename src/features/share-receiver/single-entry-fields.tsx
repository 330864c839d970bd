import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AutomaticIconView } from '@/components/automatic-icon';
import { ErrorBanner } from '@/components/inline-error';
import { validateShareEntry } from '@/domain/share/list-share-entries';
import { validateName } from '@/domain/validate-name';
import { useDuplicateNotice } from '@/state/use-duplicate-notice';
import { Banner } from '@/ui/banner';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';
import { TextField } from '@/ui/text-field';

import { describeShareEntry } from './describe-share-entry';
import { ShareDestination } from './share-destination';
import type { ShareForm, ShareRow } from './use-share-form';

export function SingleEntryFields({ form, row }: { form: ShareForm; row: ShareRow }): ReactNode {
  const { entry } = row;
  const { typeLabel, detail, icon } = describeShareEntry(entry);
  const entryError = validateShareEntry(entry);
  const duplicateNotice = useDuplicateNotice('url' in entry && !form.isSaving ? entry.url : '');
  const leading = (
    <View aria-hidden>
      <AutomaticIconView icon={icon} size={44} />
    </View>
  );
  if (entryError !== null) {
    return (
      <>
        <RowGroup>
          <ListRow title={entry.name} subtitle={typeLabel} leading={leading} />
        </RowGroup>
        <ErrorBanner title="Can't save this file" error={entryError} />
      </>
    );
  }
  return (
    <>
      <RowGroup>
        <ListRow title={typeLabel} subtitle={detail} leading={leading} />
      </RowGroup>
      {duplicateNotice !== null && (
        <Banner icon="content-duplicate" title="You have this link" message={duplicateNotice} />
      )}
      <TextField
        selectTextOnFocus
        label="Name"
        returnKeyType="done"
        value={entry.name}
        error={validateName(entry.name)}
        onChangeText={(name) => form.setName(row, name)}
      />
      <ShareDestination form={form} />
    </>
  );
}
