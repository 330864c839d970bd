import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useDiscardGuard } from '@/components/use-discard-guard';
import type { WidgetSettings } from '@/domain/home-screen/widget-settings';
import { Button } from '@/ui/button';
import { PreviewBody } from '@/ui/preview-body';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { WidgetFields } from './widget-fields';
import { WidgetPreview } from './widget-preview';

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
      <PreviewBody preview={<WidgetPreview settings={settings} />}>
        {banner}
        <WidgetFields settings={settings} onChange={(changes) => setSettings({ ...settings, ...changes })} />
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          To change the size, touch and hold the widget on your home screen and drag its edges.
        </Text>
      </PreviewBody>
      {discardGuard.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
