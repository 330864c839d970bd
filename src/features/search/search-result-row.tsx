import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ItemIcon } from '@/components/item-icon';
import {
  toggleSelection,
  useHasSelection,
  useIsSelected,
  type SelectionStore,
} from '@/components/selection/selection-store';
import type { Item } from '@/domain/item';
import { getMatchExcerpt } from '@/domain/search/highlight-matches';
import type { SearchResult } from '@/domain/search/search-query';
import { playSelectHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/icon-button';
import { ListRow, type RowPosition } from '@/ui/list-row';
import { ROW_MARK_POSITION, SelectedMark } from '@/ui/selection-marks';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';

import { HighlightedText } from './highlighted-text';

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

function ResultTexts({ result, words }: { result: SearchResult; words: string[] }): ReactNode {
  const excerpt = getMatchExcerpt(result, words);
  return (
    <>
      <Text variant="rowTitle" numberOfLines={1}>
        <HighlightedText variant="rowTitle" text={result.name} words={words} />
      </Text>
      <Text variant="secondary" color="textSecondary" numberOfLines={2}>
        {excerpt !== null && <HighlightedText variant="secondary" text={`${excerpt} · `} words={words} />}
        {result.pathLabel}
      </Text>
    </>
  );
}

type SearchResultRowProps = {
  result: SearchResult;
  words: string[];
  position: RowPosition;
  selectionStore: SelectionStore;
  onShow: (item: Item) => void;
  onOpen: (item: Item) => void;
};

export function SearchResultRow({
  result,
  words,
  position,
  selectionStore,
  onShow,
  onOpen,
}: SearchResultRowProps): ReactNode {
  const { colors } = useTheme();
  const isSelecting = useHasSelection(selectionStore);
  const isSelected = useIsSelected(selectionStore, result.id);

  function toggleResult(): void {
    Keyboard.dismiss();
    playSelectHaptic();
    toggleSelection(selectionStore, result.id);
  }

  return (
    <ListRow
      title={result.name}
      subtitle={result.pathLabel}
      content={<ResultTexts result={result} words={words} />}
      leading={
        <View>
          <ItemIcon item={result} />
          {isSelected && (
            <View style={ROW_MARK_POSITION}>
              <SelectedMark />
            </View>
          )}
        </View>
      }
      action={
        !isSelecting && (
          <IconButton
            icon={result.type === 'folder' ? 'chevron-right' : 'open-in-new'}
            label={`Open ${result.name}`}
            color={colors.textSecondary}
            onPress={() => onOpen(result)}
          />
        )
      }
      position={position}
      isHighlighted={isSelected}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityActions={SELECT_ACTIONS}
      onAccessibilityAction={toggleResult}
      onPress={isSelecting ? toggleResult : () => onShow(result)}
      onLongPress={toggleResult}
    />
  );
}
