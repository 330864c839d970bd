import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { QueryView } from '@/components/query-view';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { collapseWhitespace } from '@/domain/names';
import { validateName } from '@/domain/validate-name';
import { pinQuickLink } from '@/services/home-screen/pin-quick-link';
import { useFolderShortcut, useHomeScreenTheme, useIsPinningSupported } from '@/state/home-screen-queries';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useServiceMutation } from '@/state/use-service-mutation';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { navigateBack } from '@/ui/navigate-back';
import { PreviewBody } from '@/ui/preview-body';
import { Screen } from '@/ui/screen';
import { useSnackbar } from '@/ui/snackbar';
import { TextField } from '@/ui/text-field';

import { QuickLinkPreview } from './quick-link-preview';

function PinningUnsupportedBanner({ folderId }: { folderId: string }): ReactNode {
  return (
    <Banner
      icon="pin-off-outline"
      title="Your launcher doesn't support quick links"
      message="A widget can put this folder on your home screen instead."
      action={{ label: 'Add a widget', onPress: () => router.replace(`/widget-config?folderId=${folderId}`) }}
    />
  );
}

export function QuickLinkScreen(): ReactNode {
  const [folderId, setFolderId] = useState(useFolderIdParam());
  const [typedLabel, setTypedLabel] = useState<string | null>(null);
  const theme = useHomeScreenTheme();
  const showSnackbar = useSnackbar();
  const shortcutQuery = useFolderShortcut(folderId);
  const isPinningSupported = useIsPinningSupported('shortcutManager');
  const pinning = useServiceMutation(pinQuickLink, {
    onSuccess: (isRequested) =>
      isRequested ? navigateBack() : showSnackbar({ text: "Your launcher didn't accept the quick link." }),
  });

  const folderName = shortcutQuery.data?.label ?? '';
  const label = typedLabel ?? folderName;
  const isCustomLabel = collapseWhitespace(label) !== folderName;
  const labelError = typedLabel === null ? null : validateName(typedLabel);
  const isReady = shortcutQuery.isSuccess && !shortcutQuery.isPlaceholderData && labelError === null;
  const discardGuard = useDiscardGuard(isCustomLabel);

  return (
    <Screen
      isEditor
      title="Quick link"
      onBack={discardGuard.requestClose}
      footer={
        <Button
          label="Add to home screen"
          isDisabled={!isReady || !isPinningSupported}
          isBusy={pinning.isPending}
          onPress={() => pinning.run({ folderId, label, theme })}
        />
      }
    >
      <PreviewBody
        banner={!isPinningSupported && <PinningUnsupportedBanner folderId={folderId} />}
        preview={
          <QueryView
            query={shortcutQuery}
            errorTitle="Can't load this folder"
            skeleton={<QuickLinkPreview label="" icon={null} />}
          >
            {({ icon }) => <QuickLinkPreview label={label} icon={icon} />}
          </QueryView>
        }
      >
        <TextField
          label="Label"
          value={label}
          onChangeText={setTypedLabel}
          error={labelError}
          hint={isCustomLabel ? 'This label stays when you rename the folder.' : "The label follows the folder's name."}
        />
        <DestinationField label="Folder" folderId={folderId} onChange={setFolderId} />
      </PreviewBody>
      {discardGuard.dialog}
    </Screen>
  );
}
