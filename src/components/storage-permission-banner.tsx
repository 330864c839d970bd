import type { ReactNode } from 'react';

import { useOpenPermissionSettings } from '@/state/storage-queries';
import { Banner } from '@/ui/banner';

export function StoragePermissionBanner({ message }: { message: string }): ReactNode {
  const openPermissionSettings = useOpenPermissionSettings();
  return (
    <Banner
      icon="folder-lock-outline"
      title="Allow access to your files"
      message={message}
      action={{ label: 'Open settings', onPress: openPermissionSettings }}
    />
  );
}
