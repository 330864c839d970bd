import { useNavigation, useRoute } from 'expo-router';
import { StackActions, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';

import { useBackHandler } from '@/state/use-back-handler';
import { ConfirmDialog } from '@/ui/dialog';
import { navigateBack } from '@/ui/navigate-back';

/** `action` is the navigation that waits for the answer, or `null` when the user closes the editor. */
type DiscardRequest = { action: NavigationAction | null };

/**
 * Stops a screen above this one, such as an incoming link's, from closing it, and returns to it instead.
 * A focused screen is not stopped, because it closes itself after a save.
 */
function useRemovalGuard(isEnabled: boolean, onRequest: (request: DiscardRequest) => void): void {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  useEffect(() => {
    return navigation.addListener('beforeRemove', (event) => {
      const routes = navigation.getState()?.routes ?? [];
      const coveringRouteCount = routes.length - 1 - routes.findIndex(({ key }) => key === routeKey);
      if (isEnabled && coveringRouteCount > 0) {
        event.preventDefault();
        navigation.dispatch(StackActions.pop(coveringRouteCount));
        onRequest({ action: event.data.action });
      }
    });
  }, [isEnabled, navigation, onRequest, routeKey]);
}

/** Asks before an editor with unsaved changes closes. Pass `requestClose` to its Close button and render `dialog`. */
export function useDiscardGuard(
  hasChanges: boolean,
  closeEditor: () => void = navigateBack,
): { requestClose: () => void; dialog: ReactNode } {
  const navigation = useNavigation();
  const [request, setRequest] = useState<DiscardRequest | null>(null);
  const requestClose = hasChanges ? () => setRequest({ action: null }) : closeEditor;
  useBackHandler(hasChanges ? requestClose : null);
  useRemovalGuard(hasChanges, setRequest);

  function discardChanges({ action }: DiscardRequest): void {
    setRequest(null);
    if (action === null) {
      closeEditor();
    } else {
      navigation.dispatch(action);
    }
  }

  const dialog = request && (
    <ConfirmDialog
      isDanger
      title="Discard changes?"
      message="Your changes haven't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onClose={() => setRequest(null)}
      onConfirm={() => discardChanges(request)}
    />
  );
  return { requestClose, dialog };
}
