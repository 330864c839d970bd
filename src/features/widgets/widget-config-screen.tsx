import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewWidgetEditor } from './new-widget-editor';
import { PlacedWidgetEditor } from './placed-widget-editor';

export function WidgetConfigScreen(): ReactNode {
  const { widgetId, origin } = useLocalSearchParams<{ widgetId?: string; origin?: string }>();
  if (widgetId === undefined) {
    return <NewWidgetEditor />;
  }
  // A link to another widget reuses this screen, so the key resets the form.
  return <PlacedWidgetEditor key={widgetId} widgetId={Number(widgetId)} isFromLauncher={origin === 'launcher'} />;
}
