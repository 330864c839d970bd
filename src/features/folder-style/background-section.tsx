import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorSwatches } from '@/components/color/color-swatches';
import { BACKGROUND_SWATCHES } from '@/components/color/swatch-colors';
import { getAnimatedBackground } from '@/domain/appearance/animated-backgrounds';
import type { BackgroundStyle } from '@/domain/appearance/backdrop';
import type { FolderAppearance } from '@/domain/appearance/folder-appearance';
import { BACKGROUND_KINDS, type BackgroundKind } from '@/domain/folder-style';
import { useSetting } from '@/state/use-settings';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionTitle } from '@/ui/section';
import { useTheme } from '@/ui/theme-context';
import { SPACING } from '@/ui/tokens';

import { AnimationOptions } from './animation-options';
import { BackgroundImageRow } from './background-image-row';

const KIND_LABELS: Record<BackgroundKind, string> = {
  none: 'None',
  color: 'Color',
  image: 'Image',
  animated: 'Animated',
};

type BackgroundSectionProps = { appearance: FolderAppearance; onChange: (changes: Partial<BackgroundStyle>) => void };

function BackgroundOptions({ appearance, onChange }: BackgroundSectionProps): ReactNode {
  switch (appearance.backgroundKind) {
    case 'none':
      return null;
    case 'color':
      return (
        <ColorSwatches
          label="Background color"
          swatches={BACKGROUND_SWATCHES}
          value={appearance.backgroundColor}
          onChange={(backgroundColor) => onChange({ backgroundColor })}
        />
      );
    case 'image':
      return (
        <BackgroundImageRow
          value={appearance.backgroundImageRef}
          onChange={(backgroundImageRef) => onChange({ backgroundImageRef })}
        />
      );
    case 'animated':
      return <AnimationOptions value={appearance.animationId} onChange={(animationId) => onChange({ animationId })} />;
  }
}

export function BackgroundSection({ appearance, onChange }: BackgroundSectionProps): ReactNode {
  const { getTones, seedColor } = useTheme();
  const isPro = useSetting('isPro');

  /** Each kind starts with a value, so that the preview changes at once. */
  function selectKind(backgroundKind: BackgroundKind): void {
    onChange({
      backgroundKind,
      backgroundColor: appearance.backgroundColor ?? getTones(appearance.folderColor ?? seedColor).container,
      animationId: appearance.animationId ?? getAnimatedBackground(null).id,
    });
  }

  return (
    <View>
      <SectionTitle>Background</SectionTitle>
      <View style={styles.controls}>
        <ChipRow>
          {BACKGROUND_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={KIND_LABELS[kind]}
              icon={kind === 'animated' && !isPro ? 'lock-outline' : undefined}
              isSelected={kind === appearance.backgroundKind}
              onPress={() => selectKind(kind)}
            />
          ))}
        </ChipRow>
        <BackgroundOptions appearance={appearance} onChange={onChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: -SPACING.xs, gap: SPACING.sm },
});
