import type { ReactNode } from 'react';

import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { Banner } from '@/ui/banner';
import type { LabeledAction } from '@/ui/button';
import { Text } from '@/ui/text';

// A snackbar is hidden below a sheet or dialog, so those render their errors with these components.

export function ErrorText({ error }: { error: Error }): ReactNode {
  return (
    <Text role="alert" color="error">
      {getErrorMessage(error)}
    </Text>
  );
}

type ErrorBannerProps = {
  error: Error;
  /** What failed. Without it, the message for `error` is the title. */
  title?: string;
  action?: LabeledAction;
};

export function ErrorBanner({ error, title, action }: ErrorBannerProps): ReactNode {
  const message = getErrorMessage(error);
  const texts = title === undefined ? { title: message } : { title, message };
  return <Banner isError icon="alert-circle-outline" {...texts} action={action} />;
}
