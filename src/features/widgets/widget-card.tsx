import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/item-icon';
import type { WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { PlacedWidget } from '@/services/home-screen/reconcile-widgets';
import { useItem } from '@/state/item-queries';
import { NavigationRow } from '@/ui/control-rows';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { RowGroup } from '@/ui/section';

import { WidgetPreview } from './widget-preview';

const ORIENTATION_LABELS = { portrait: 'Portrait', landscape: 'Landscape' };

function ChooseFolderRow({ title, onPress }: { title: string; onPress: () => void }): ReactNode {
  return (
    <NavigationRow
      title={title}
      subtitle="Choose a folder"
      leading={<IconTile icon="folder-question-outline" color={ACCENT_COLORS.amber} />}
      onPress={onPress}
    />
  );
}

function FolderRow({ settings, onPress }: { settings: WidgetSettings; onPress: () => void }): ReactNode {
  const { data: folder } = useItem(settings.folderId);
  if (folder === null) {
    return <ChooseFolderRow title="Folder deleted" onPress={onPress} />;
  }
  return (
    <NavigationRow
      title={folder?.name ?? ''}
      subtitle={`${settings.columnCount} × ${settings.rowCount} · ${ORIENTATION_LABELS[settings.orientation]}`}
      leading={folder ? <ItemIcon item={folder} /> : <IconTile icon="folder" />}
      onPress={onPress}
    />
  );
}

export function WidgetCard({ widget: { widgetId, settings } }: { widget: PlacedWidget }): ReactNode {
  const openEditor = (): void => router.push(`/widget-config?widgetId=${widgetId}`);
  return (
    <RowGroup>
      {settings === null ? (
        <ChooseFolderRow title="Not set up yet" onPress={openEditor} />
      ) : (
        <>
          <WidgetPreview isInRowGroup settings={settings} />
          <FolderRow settings={settings} onPress={openEditor} />
        </>
      )}
    </RowGroup>
  );
}
