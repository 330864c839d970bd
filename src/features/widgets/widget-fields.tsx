import type { ReactNode } from 'react';

import { DestinationField } from '@/components/folder-picker/destination-field';
import { MAX_GRID_SIZE, MIN_GRID_SIZE, type WidgetSettings } from '@/domain/home-screen/widget-settings';
import { RadioRow, SwitchRow } from '@/ui/control-rows';
import { RowGroup } from '@/ui/section';
import { StepperRow } from '@/ui/stepper-row';

type WidgetFieldsProps = { settings: WidgetSettings; onChange: (changes: Partial<WidgetSettings>) => void };

export function WidgetFields({ settings, onChange }: WidgetFieldsProps): ReactNode {
  return (
    <>
      <DestinationField label="Folder" folderId={settings.folderId} onChange={(folderId) => onChange({ folderId })} />
      <RowGroup>
        <StepperRow
          title="Columns"
          icon="view-column-outline"
          value={settings.columnCount}
          minValue={MIN_GRID_SIZE}
          maxValue={MAX_GRID_SIZE}
          onChange={(columnCount) => onChange({ columnCount })}
        />
        <StepperRow
          title="Rows"
          icon="view-agenda-outline"
          value={settings.rowCount}
          minValue={MIN_GRID_SIZE}
          maxValue={MAX_GRID_SIZE}
          onChange={(rowCount) => onChange({ rowCount })}
        />
      </RowGroup>
      <RowGroup>
        <RadioRow
          isDense
          icon="crop-portrait"
          title="Portrait"
          subtitle="Names under the icons"
          isChecked={settings.orientation === 'portrait'}
          onPress={() => onChange({ orientation: 'portrait' })}
        />
        <RadioRow
          isDense
          icon="crop-landscape"
          title="Landscape"
          subtitle="Names beside the icons"
          isChecked={settings.orientation === 'landscape'}
          onPress={() => onChange({ orientation: 'landscape' })}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="image-outline"
          title="Background"
          subtitle="Use the folder's background"
          isChecked={settings.showBackground}
          onChange={(showBackground) => onChange({ showBackground })}
        />
      </RowGroup>
    </>
  );
}
