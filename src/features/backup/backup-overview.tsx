import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { RETAINED_BACKUP_COUNTS, type LocalBackup } from '@/domain/backup/local-backup';
import { getRowPosition, ListRow } from '@/ui/list-row';
import { ListBody, Screen } from '@/ui/screen';
import { SectionTitle } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { BackupActions } from './backup-actions';
import { BackupRow } from './backup-row';
import { BackupStatusPanel } from './backup-status-panel';
import { DailyBackupBanner } from './daily-backup-banner';
import { TransferRows } from './transfer-rows';
import { useBackupStatus, type BackupStatus } from './use-backup-status';
import { WeeklyExportBanner } from './weekly-export-banner';

type BackupOverviewProps = { onImport: () => void; onRestore: (backupId: string) => void };

function OverviewHeader({ status, onImport }: { status: BackupStatus; onImport: () => void }): ReactNode {
  return (
    <View>
      <View style={styles.panels}>
        <WeeklyExportBanner settings={status.settings} />
        <DailyBackupBanner />
        <BackupStatusPanel lastBackup={status.backups[0]} />
        <TransferRows settings={status.settings} onImport={onImport} />
      </View>
      <SectionTitle>Backups on this phone</SectionTitle>
    </View>
  );
}

function EmptyBackupList(): ReactNode {
  return (
    <ListRow
      isMultiline
      icon="history"
      title="Nothing to restore yet"
      subtitle="Your backups will be listed here."
      position={getRowPosition(0, 1)}
    />
  );
}

function RetentionNote(): ReactNode {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.note}>
      The app keeps the last {RETAINED_BACKUP_COUNTS.daily} automatic backups and the last{' '}
      {RETAINED_BACKUP_COUNTS.beforeRestore} from before a restore. Manual ones stay until you delete them. To take your
      layout to another phone, export it.
    </Text>
  );
}

export function BackupOverview({ onImport, onRestore }: BackupOverviewProps): ReactNode {
  const statusQuery = useBackupStatus();
  const [selectedBackup, setSelectedBackup] = useState<LocalBackup | null>(null);
  return (
    <Screen title="Backup & Transfer">
      <ListBody>
        <QueryView query={statusQuery} errorTitle="Can't load your backups">
          {(status) => (
            <FlashList
              data={status.backups}
              keyExtractor={(backup) => backup.id}
              maintainVisibleContentPosition={{ disabled: true }}
              showsVerticalScrollIndicator={false}
              ListHeaderComponent={<OverviewHeader status={status} onImport={onImport} />}
              ListEmptyComponent={EmptyBackupList}
              ListFooterComponent={RetentionNote}
              renderItem={({ item, index }) => (
                <BackupRow
                  backup={item}
                  position={getRowPosition(index, status.backups.length)}
                  onPress={() => setSelectedBackup(item)}
                />
              )}
            />
          )}
        </QueryView>
      </ListBody>
      {selectedBackup && (
        <BackupActions backup={selectedBackup} onRestore={onRestore} onClose={() => setSelectedBackup(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panels: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  note: { padding: SPACING.sm, paddingBottom: SPACING.xl },
});
