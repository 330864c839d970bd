import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useDiscardGuard } from '@/components/use-discard-guard';
import type { WidgetSettings } from '@/domain/home-screen/widget-settings';
import { Button } from '@/ui/button';
import { Screen, ScrollBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN, SPACING } from '@/ui/tokens';

import { WidgetFields } from './widget-fields';
import { WidgetPreview } from './widget-preview';

/** In landscape the preview stays beside the fields, where it would otherwise scroll out of view. */
function PreviewLayout({ settings, children }: { settings: WidgetSettings; children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={styles.columns}>
      {isLandscape && (
        <View style={styles.previewColumn}>
          <WidgetPreview settings={settings} />
        </View>
      )}
      <View style={styles.fieldColumn}>
        <ScrollBody>
          {!isLandscape && <WidgetPreview settings={settings} />}
          {children}
        </ScrollBody>
      </View>
    </View>
  );
}

type WidgetEditorProps = {
  title: string;
  initialSettings: WidgetSettings;
  banner?: ReactNode;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  isSubmitting: boolean;
  onSubmit: (settings: WidgetSettings) => void;
};

export function WidgetEditor({
  title,
  initialSettings,
  banner,
  submitLabel,
  isSubmitDisabled,
  isSubmitting,
  onSubmit,
}: WidgetEditorProps): ReactNode {
  const [settings, setSettings] = useState(initialSettings);
  const discardGuard = useDiscardGuard(!isSubmitDisabled && !shallow(settings, initialSettings));
  return (
    <Screen
      isEditor
      title={title}
      onBack={discardGuard.requestClose}
      footer={
        <Button
          label={submitLabel}
          isDisabled={isSubmitDisabled}
          isBusy={isSubmitting}
          onPress={() => onSubmit(settings)}
        />
      }
    >
      <PreviewLayout settings={settings}>
        {banner}
        <WidgetFields settings={settings} onChange={(changes) => setSettings({ ...settings, ...changes })} />
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          To change the size, touch and hold the widget on your home screen and drag its edges.
        </Text>
      </PreviewLayout>
      {discardGuard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  previewColumn: { flex: 1, paddingLeft: SCREEN_MARGIN, overflow: 'hidden' },
  fieldColumn: { flex: 1 },
  hint: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
