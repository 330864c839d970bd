import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { BulkButtons } from './bulk-buttons';
import { Section, Select, Toggle, type SectionProps } from './simulator-controls';
import { changePath } from '../fakes/fake-directory-tree';
import { INTERNAL_STORAGE_URI, MEMORY_CARD_URI } from '../fakes/fake-file-system';
import { writeNumberedFiles } from '../sample/write-numbered-files';

const AMPLE_FREE_BYTES = 64_000_000_000;
const LOW_FREE_BYTES = 300_000;
const MAX_GRANT_COUNT = 512;
/** Equal to the grants that the app reserves for directories, so the next document reaches the limit. */
const LOW_GRANT_COUNT = 16;
const CHUNK_DELAY_MS = 400;

const DIRECTORY_URIS = {
  Documents: `${INTERNAL_STORAGE_URI}/Documents`,
  Pictures: `${INTERNAL_STORAGE_URI}/Pictures`,
  'SD card': MEMORY_CARD_URI,
};
const DIRECTORY_NAMES = Object.keys(DIRECTORY_URIS) as (keyof typeof DIRECTORY_URIS)[];

export function StorageSection({ dependencies, closePanel }: SectionProps): ReactNode {
  const { appLifecycle, deviceStorage, documentPicker, fileSystem, targetLauncher, uriGrants } = dependencies;
  const isCardInserted = useStore(fileSystem.store, (state) => state.isCardInserted);
  const isNearlyFull = useStore(fileSystem.store, (state) => state.freeBytes < AMPLE_FREE_BYTES / 2);
  const { permission } = useStore(deviceStorage.store);
  const { maxGrantCount } = useStore(uriGrants.store);
  const { hasHandler } = useStore(targetLauncher.store);
  const [isSlow, setSlow] = useState(deviceStorage.hasChunkListener);
  const [directoryName, setDirectoryName] = useState(
    DIRECTORY_NAMES.find((name) => DIRECTORY_URIS[name] === documentPicker.getPickedDirectory()) ?? 'Documents',
  );

  /** On a phone, these changes happen while another app is in front. */
  function changeOutsideApp(applyChange: () => void): void {
    applyChange();
    appLifecycle.enterForeground();
  }

  function moveDocuments(): void {
    fileSystem.createDirectory(`${INTERNAL_STORAGE_URI}/Archive`);
    changePath(fileSystem, DIRECTORY_URIS.Documents, `${INTERNAL_STORAGE_URI}/Archive/Documents`);
    fileSystem.createDirectory(DIRECTORY_URIS.Documents);
    closePanel();
  }

  function addNumberedFiles(fileCount: number): void {
    writeNumberedFiles(fileSystem, `${INTERNAL_STORAGE_URI}/Scans`, fileCount);
    closePanel();
  }

  return (
    <Section title="Storage">
      <Select
        label="Storage permission"
        values={['granted', 'denied', 'notRequested']}
        value={permission}
        onChange={(value) => changeOutsideApp(() => deviceStorage.setPermission(value))}
      />
      <Select
        label="Directory picker returns"
        values={DIRECTORY_NAMES}
        value={directoryName}
        onChange={(name) => {
          setDirectoryName(name);
          documentPicker.setPickedDirectory(DIRECTORY_URIS[name]);
        }}
      />
      <Toggle label="Memory card inserted" isChecked={isCardInserted} onChange={fileSystem.setCardInserted} />
      <Toggle
        label="Storage nearly full"
        isChecked={isNearlyFull}
        onChange={(isChecked) =>
          changeOutsideApp(() => fileSystem.setFreeBytes(isChecked ? LOW_FREE_BYTES : AMPLE_FREE_BYTES))
        }
      />
      <Toggle
        label="Slow copying"
        isChecked={isSlow}
        onChange={(isChecked) => {
          setSlow(isChecked);
          deviceStorage.setChunkListener(
            isChecked ? () => new Promise((resolve) => setTimeout(resolve, CHUNK_DELAY_MS)) : null,
          );
        }}
      />
      <Toggle
        label="Near the grant limit"
        isChecked={maxGrantCount === LOW_GRANT_COUNT}
        onChange={(isChecked) => uriGrants.setMaxGrantCount(isChecked ? LOW_GRANT_COUNT : MAX_GRANT_COUNT)}
      />
      <Toggle label="Apps can open links and files" isChecked={hasHandler} onChange={targetLauncher.setHasHandler} />
      <button onClick={() => changeOutsideApp(moveDocuments)}>Move Documents to Archive</button>
      <BulkButtons
        getLabel={(count) => `Add ${count} files in Scans`}
        onPress={(fileCount) => changeOutsideApp(() => addNumberedFiles(fileCount))}
      />
    </Section>
  );
}
