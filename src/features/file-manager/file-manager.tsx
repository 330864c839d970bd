import { useEffect, useState, type ReactNode } from 'react';

import type { DirectorySegment } from '@/services/file-operations/storage-roots';
import { useDependencies } from '@/state/dependencies-context';
import { useRefreshStorage } from '@/state/storage-queries';
import { useBackHandler } from '@/state/use-back-handler';
import { useErrorReporter } from '@/state/use-service-mutation';
import { navigateBack } from '@/ui/navigate-back';

import { TransferDialogs } from './actions/transfer-dialogs';
import { useTransfer } from './actions/use-transfer';
import { DirectoryView } from './directory/directory-view';
import { StorageHome } from './home/storage-home';

function usePermissionPrompt(): void {
  const { deviceStorage } = useDependencies();
  const refreshStorage = useRefreshStorage();
  const reportError = useErrorReporter();
  useEffect(() => {
    deviceStorage.requestPermission().then(refreshStorage).catch(reportError);
  }, [deviceStorage, refreshStorage, reportError]);
}

/** An empty path shows the volumes. Back closes the screen at `initialPath`. */
export function FileManager({ initialPath }: { initialPath: DirectorySegment[] }): ReactNode {
  const [path, setPath] = useState(initialPath);
  // Back from the directory that was opened on the storage home skips the parents that the user never saw.
  const [homeChoiceUri, setHomeChoiceUri] = useState<string>();
  const [scrollOffsetsByUri] = useState(() => new Map<string, number>());
  const transfer = useTransfer();
  const directory = path.at(-1);
  usePermissionPrompt();

  function openFromHome(nextPath: DirectorySegment[]): void {
    setHomeChoiceUri(nextPath.at(-1)?.uri);
    setPath(nextPath);
  }

  function goBack(): void {
    const isAtEntryPoint = directory?.uri === initialPath.at(-1)?.uri && transfer.pending === null;
    if (directory !== undefined && !isAtEntryPoint) {
      setPath(directory.uri === homeChoiceUri ? [] : path.slice(0, -1));
    } else if (transfer.pending !== null) {
      transfer.clearTransfer();
    } else {
      navigateBack();
    }
  }
  useBackHandler(goBack);

  return (
    <>
      {directory === undefined ? (
        <StorageHome transfer={transfer} onNavigate={openFromHome} onBack={goBack} />
      ) : (
        <DirectoryView
          key={directory.uri}
          directory={directory}
          path={path}
          transfer={transfer}
          scrollOffsetsByUri={scrollOffsetsByUri}
          onNavigate={setPath}
          onBack={goBack}
        />
      )}
      <TransferDialogs transfer={transfer} />
    </>
  );
}
