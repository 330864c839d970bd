import type { ReactNode } from 'react';

import { useServiceMutation } from '@/state/use-service-mutation';
import { Banner } from '@/ui/banner';

export function StoragePermissionBanner({ message }: { message: string }): ReactNode {
  const settings = useServiceMutation(({ deviceStorage }) => deviceStorage.openPermissionSettings());
  return (
    <Banner
      icon="folder-lock-outline"
      title="Allow access to your files"
      message={message}
      action={{ label: 'Open settings', onPress: settings.run }}
    />
  );
}
