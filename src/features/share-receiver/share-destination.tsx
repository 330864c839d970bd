import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { RecentDestinationChips } from '@/components/folder-picker/recent-destination-chips';
import { SectionTitle } from '@/ui/section';
import { SPACING } from '@/ui/tokens';

import type { ShareForm } from './use-share-form';

export function ShareDestination({ form }: { form: ShareForm }): ReactNode {
  return (
    <View>
      <SectionTitle>Folder</SectionTitle>
      <View style={styles.controls}>
        <RecentDestinationChips selectedId={form.destinationId} onSelect={form.setDestinationId} />
        <DestinationField label="Save to" folderId={form.destinationId} onChange={form.setDestinationId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
});
