import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatGlyphName, searchGlyphNames } from '@/domain/appearance/search-glyph-names';
import { formatCount } from '@/domain/format';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Icon, listIconNames, type IconName } from '@/ui/icon';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { useTheme } from '@/ui/theme-context';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { SUGGESTED_GLYPHS } from './suggested-glyphs';

const MIN_WIDE_WINDOW_WIDTH = 600;

function listGlyphs(): IconName[] {
  return [...new Set([...SUGGESTED_GLYPHS, ...listIconNames()])];
}

function GlyphCell({
  name,
  isSelected,
  onPress,
}: {
  name: IconName;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={formatGlyphName(name)}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
    >
      <Icon name={name} size={28} color={isSelected ? colors.onPrimary : colors.text} />
    </Touchable>
  );
}

type GlyphPickerProps = { value: string | null; onPick: (glyph: IconName) => void; onClose: () => void };

/** A sheet that picks one glyph. It calls `onClose`, then `onPick`. */
export function GlyphPicker({ value, onPick, onClose }: GlyphPickerProps): ReactNode {
  const columnCount = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH ? 6 : 10;
  const [glyphs] = useState(listGlyphs);
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query).trim();
  const matches = useMemo(
    () => (appliedQuery === '' ? glyphs : searchGlyphNames(glyphs, appliedQuery)),
    [glyphs, appliedQuery],
  );

  function pickGlyph(glyph: IconName): void {
    onClose();
    onPick(glyph);
  }

  return (
    <Sheet isFullHeight title="Choose a symbol" subtitle={formatCount(matches.length, 'symbol')} onClose={onClose}>
      <SearchField label="Search symbols" value={query} onChangeText={setQuery} />
      {matches.length === 0 ? (
        <EmptyState
          illustration="shape-outline"
          title="No symbols found"
          message="Try a simple English word, like “plane” or “music”."
        >
          <Button variant="tonal" label="Show all symbols" onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <FlashList
          // New results start at the top.
          key={appliedQuery}
          data={matches}
          numColumns={columnCount}
          keyExtractor={(name) => name}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <GlyphCell name={item} isSelected={item === value} onPress={() => pickGlyph(item)} />
          )}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { height: 56, margin: 2, borderRadius: RADIUS.icon, alignItems: 'center', justifyContent: 'center' },
});
