import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { StoragePermissionBanner } from '@/components/storage-permission-banner';
import type { DirectorySegment } from '@/services/file-operations/storage-roots';
import { useStoragePermission, useVolumes } from '@/state/storage-queries';
import { Screen, ScrollBody } from '@/ui/screen';

import { GrantedDirectories } from './granted-directories';
import { StandardDirectories } from './standard-directories';
import { VolumeCard } from './volume-card';
import { TransferBar } from '../actions/transfer-bar';
import type { Transfer } from '../actions/use-transfer';

type StorageHomeProps = { transfer: Transfer; onNavigate: (path: DirectorySegment[]) => void; onBack: () => void };

export function StorageHome({ transfer, onNavigate, onBack }: StorageHomeProps): ReactNode {
  const volumesQuery = useVolumes();
  const hasPermission = useStoragePermission().data;
  return (
    <Screen
      title="File Manager"
      onBack={onBack}
      notice={transfer.pending && <TransferBar transfer={transfer} destinationUri={null} />}
    >
      <ScrollBody>
        {hasPermission === false && (
          <StoragePermissionBanner message="It lets you browse this phone and the memory card, and your files stay on the phone. Without it, you can add single folders below." />
        )}
        <QueryView query={volumesQuery} errorTitle="Can't read your storage">
          {(volumes) => (
            <>
              {volumes.map((volume) => (
                <VolumeCard
                  key={volume.id}
                  volume={volume}
                  isLocked={hasPermission === false}
                  onPress={() => onNavigate([volume])}
                />
              ))}
              {hasPermission && volumes[0] && <StandardDirectories volume={volumes[0]} onNavigate={onNavigate} />}
              <GrantedDirectories onOpen={(directory) => onNavigate([directory])} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
