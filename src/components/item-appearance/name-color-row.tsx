import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/item';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { NavigationRow } from '@/ui/control-rows';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

import { getReadabilityWarning, useNameSamples, useOtherModeWarning, type NameSample } from './use-name-samples';
import { ColorSwatches } from '../color/color-swatches';
import { getColorLabel, NAME_SWATCHES } from '../color/swatch-colors';

type NameColorProps = { item: Item; onChange: (nameColor: string | null) => void };

function NamePreview({ item, sample }: { item: Item; sample: NameSample }): ReactNode {
  const { colors } = useTheme();
  const { theme, backgroundColor, location } = sample;
  return (
    <View style={[styles.preview, { backgroundColor, borderColor: colors.surfaceHigh }]}>
      <Text
        variant="title"
        numberOfLines={1}
        style={[theme.fonts.heading, { color: item.nameColor ?? theme.colors.text }]}
      >
        {item.name.trim() || 'Name'}
      </Text>
      <Text variant="caption" numberOfLines={1} style={{ color: theme.colors.text }}>
        {location}
      </Text>
    </View>
  );
}

function ReadabilityStatus({ item, warning }: { item: Item; warning: string | null }): ReactNode {
  const { colors } = useTheme();
  const otherModeWarning = useOtherModeWarning(item);
  const text = warning ?? otherModeWarning;
  const color = warning === null ? 'textSecondary' : 'error';
  return (
    <View aria-live="polite" style={styles.status}>
      <Icon name={text === null ? 'check-circle-outline' : 'alert-outline'} size={18} color={colors[color]} />
      <Text variant="secondary" color={color} style={styles.statusText}>
        {text ?? 'Easy to read'}
      </Text>
    </View>
  );
}

function NameColorIcon({ nameColor, hasWarning }: { nameColor: string | null; hasWarning: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.icon}>
      {hasWarning ? (
        <Icon name="alert-outline" color={colors.error} />
      ) : (
        <Icon name="format-color-text" color={colors.textSecondary} />
      )}
      <View style={[styles.colorBar, { backgroundColor: nameColor ?? colors.textSecondary }]} />
    </View>
  );
}

export function NameColorRow({ item, onChange }: NameColorProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const samples = useNameSamples(item);
  const warning = getReadabilityWarning(samples);
  const colorLabel = item.nameColor === null ? 'Automatic' : getColorLabel(item.nameColor, NAME_SWATCHES);
  return (
    <>
      <NavigationRow
        leading={<NameColorIcon nameColor={item.nameColor} hasWarning={warning !== null} />}
        title="Name color"
        subtitle={warning === null ? colorLabel : `${colorLabel} · ${warning}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title="Name color"
          onClose={() => setOpen(false)}
          footer={
            <ButtonRow>
              <Button
                variant="tonal"
                label="Automatic"
                isDisabled={item.nameColor === null}
                onPress={() => onChange(null)}
              />
              <Button label="Done" onPress={() => setOpen(false)} />
            </ButtonRow>
          }
        >
          <View style={styles.previews}>
            {samples.map((sample) => (
              <NamePreview key={sample.location} item={item} sample={sample} />
            ))}
          </View>
          <ReadabilityStatus item={item} warning={warning} />
          <ColorSwatches label="Name color" swatches={NAME_SWATCHES} value={item.nameColor} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: 26 },
  colorBar: { width: 22, height: 4, marginLeft: 1, borderRadius: RADIUS.pill },
  previews: { flexDirection: 'row', gap: SPACING.sm },
  preview: { flex: 1, padding: SPACING.lg, gap: 2, borderWidth: 1, borderRadius: RADIUS.panel },
  status: { padding: SPACING.sm, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
