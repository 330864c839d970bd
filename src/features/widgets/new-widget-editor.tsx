import type { ReactNode } from 'react';

import { createDefaultWidgetSettings } from '@/domain/home-screen/widget-settings';
import { pinWidget } from '@/services/home-screen/configure-widget';
import { useHomeScreenTheme, useIsPinningSupported } from '@/state/home-screen-queries';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useServiceMutation } from '@/state/use-service-mutation';
import { navigateBack } from '@/ui/navigate-back';
import { useSnackbar } from '@/ui/snackbar';

import { PinningUnsupportedBanner } from './pinning-unsupported-banner';
import { WidgetEditor } from './widget-editor';

export function NewWidgetEditor(): ReactNode {
  const folderId = useFolderIdParam();
  const theme = useHomeScreenTheme();
  const showSnackbar = useSnackbar();
  const isPinningSupported = useIsPinningSupported('widgetManager');
  const pinning = useServiceMutation(pinWidget, {
    onSuccess: (isRequested) =>
      isRequested ? navigateBack() : showSnackbar({ text: "Your launcher didn't accept the widget." }),
  });
  return (
    <WidgetEditor
      title="New widget"
      initialSettings={createDefaultWidgetSettings(folderId)}
      banner={!isPinningSupported && <PinningUnsupportedBanner />}
      submitLabel="Add to home screen"
      isSubmitDisabled={!isPinningSupported}
      isSubmitting={pinning.isPending}
      onSubmit={(settings) => pinning.run({ settings, theme })}
    />
  );
}
