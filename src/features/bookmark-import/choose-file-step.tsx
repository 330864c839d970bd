import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Illustration } from '@/ui/illustration';
import { Screen, ScrollBody } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';
import { useIsShortWindow } from '@/ui/use-is-short-window';

import { ExportInstructions } from './export-instructions';

export function ChooseFileStep({ error, onChooseFile }: { error: Error | null; onChooseFile: () => void }): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <Screen
      title="Import bookmarks"
      subtitle="From the HTML file that your browser exports"
      footer={<Button label="Choose file" icon="file-upload-outline" onPress={onChooseFile} />}
    >
      {/* The key scrolls back to the top, where a new error appears. */}
      <ScrollBody key={error?.message}>
        {error && (
          <Banner isError icon="file-alert-outline" title="Can't import this file" message={getErrorMessage(error)} />
        )}
        {!isShortWindow && error === null && (
          <View style={styles.illustration}>
            <Illustration icon="bookmark-multiple-outline" />
          </View>
        )}
        <ExportInstructions />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: SPACING.sm },
});
