import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { NavigationRow } from '@/ui/control-rows';
import { getRowPosition } from '@/ui/list-row';
import { ListBody, Screen } from '@/ui/screen';
import { Panel } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

// Written by `npm run generate:licenses`.
import LICENSES from './licenses.json';

type LicensedComponent = (typeof LICENSES.components)[number];

export function LicensesScreen(): ReactNode {
  const [shownComponent, setShownComponent] = useState<LicensedComponent | null>(null);
  return (
    <Screen title="Licenses" subtitle="The open-source software and fonts in this app">
      <ListBody>
        <FlashList
          data={LICENSES.components}
          keyExtractor={(component) => component.name}
          renderItem={({ item: component, index }) => (
            <NavigationRow
              title={component.name}
              subtitle={component.license}
              position={getRowPosition(index, LICENSES.components.length)}
              onPress={() => setShownComponent(component)}
            />
          )}
        />
      </ListBody>
      {shownComponent && (
        <Sheet title={shownComponent.name} subtitle={shownComponent.license} onClose={() => setShownComponent(null)}>
          {/* A focusable child lets a keyboard scroll the sheet. */}
          <View tabIndex={0}>
            <Panel>
              <Text selectable variant="secondary">
                {shownComponent.paragraphIndexes.map((index) => LICENSES.paragraphs[index]).join('\n\n')}
              </Text>
            </Panel>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}
