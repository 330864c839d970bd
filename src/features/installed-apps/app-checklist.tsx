import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InstalledAppIcon } from '@/components/installed-app-icon';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import { Button } from '@/ui/button';
import { CheckboxRow } from '@/ui/control-rows';
import { EmptyState } from '@/ui/empty-state';
import { ACCENT_COLORS } from '@/ui/icon-tile';
import { getRowPosition } from '@/ui/list-row';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { EMPTY_FILTER, type AppSelection } from './use-app-selection';

function describeApp(app: InstalledApp, [firstName, ...otherNames]: string[] = []): string {
  const profile = app.profileId !== null && 'Work profile';
  const others = otherNames.length > 0 ? ` and ${otherNames.length} more` : '';
  const location = firstName !== undefined && `In ${firstName}${others}`;
  return [profile, location].filter(Boolean).join(' · ');
}

function NoMatchState({ selection: { filter, changeFilter } }: { selection: AppSelection }): ReactNode {
  const showAllButton = <Button variant="tonal" label="Show all apps" onPress={() => changeFilter(EMPTY_FILTER)} />;
  return filter.isUnfiledOnly && filter.query.trim() === '' ? (
    <EmptyState
      illustration="check-all"
      color={ACCENT_COLORS.green}
      title="All tidy"
      message="Each of these apps is in a folder."
    >
      {showAllButton}
    </EmptyState>
  ) : (
    <EmptyState illustration="magnify" title="No app found" message="Try another name, or turn a filter off.">
      {showAllButton}
    </EmptyState>
  );
}

type AppChecklistProps = {
  selection: AppSelection;
  folderNamesByAppKey: Map<string, string[]>;
  /** Scrolls with the rows. */
  header: ReactElement;
};

export function AppChecklist({ selection, folderNamesByAppKey, header }: AppChecklistProps): ReactNode {
  const { filter, shownApps, isSelected, setSelected } = selection;
  const listRef = useRef<FlashListRef<InstalledApp>>(null);
  // The search field stays in place while the list scrolls, so new results could start out of view.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.query]);
  return (
    <FlashList
      ref={listRef}
      data={shownApps}
      keyExtractor={getAppKey}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatchState selection={selection} />}
      renderItem={({ item: app, index }) => (
        <CheckboxRow
          title={app.label}
          subtitle={describeApp(app, folderNamesByAppKey.get(getAppKey(app)))}
          leading={<InstalledAppIcon app={app} />}
          position={getRowPosition(index, shownApps.length)}
          isChecked={isSelected(app)}
          onChange={(isChecked) => setSelected([app], isChecked)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
});
