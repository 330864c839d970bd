import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GlowBackground } from '@/components/folder-appearance/glow-background';
import { ANIMATED_BACKGROUNDS, getAnimatedBackground } from '@/domain/appearance/animated-backgrounds';
import { useSetting } from '@/state/use-settings';
import { NavigationRow } from '@/ui/control-rows';
import { OptionGrid, OptionTile } from '@/ui/option-tile';
import { RowGroup } from '@/ui/section';

type AnimationOptionsProps = { value: string | null; onChange: (animationId: string) => void };

export function AnimationOptions({ value, onChange }: AnimationOptionsProps): ReactNode {
  const isPro = useSetting('isPro');
  const selectedBackground = getAnimatedBackground(value);
  return (
    <>
      <OptionGrid label="Animated background">
        {ANIMATED_BACKGROUNDS.map((background) => (
          <OptionTile
            key={background.id}
            label={background.name}
            columnCount={4}
            isSelected={background === selectedBackground}
            onPress={() => onChange(background.id)}
          >
            <GlowBackground background={background} isAnimated={false} />
          </OptionTile>
        ))}
      </OptionGrid>
      {!isPro && (
        <RowGroup>
          <NavigationRow
            isHighlighted
            isDense
            icon="lock-outline"
            title="Unlock with Pro"
            subtitle="Preview them all here for free"
            onPress={() => router.push('/pro')}
          />
        </RowGroup>
      )}
    </>
  );
}
