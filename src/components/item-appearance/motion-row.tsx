import { useState, type ReactNode } from 'react';

import { NavigationRow } from '@/ui/control-rows';
import type { IconName } from '@/ui/icon';
import { OptionGrid, OptionTile } from '@/ui/option-tile';
import { Sheet } from '@/ui/sheet';
import { useTheme } from '@/ui/theme-context';

import { findIconMotion, ICON_MOTIONS } from './icon-motions';
import { MovingGlyph } from './moving-glyph';

const NO_MOTION = { id: null, name: 'None' };

type MotionRowProps = { glyph: IconName; value: string | null; onChange: (motionId: string | null) => void };

export function MotionRow({ glyph, value, onChange }: MotionRowProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const currentMotion = findIconMotion(value) ?? NO_MOTION;
  return (
    <>
      <NavigationRow icon="motion-outline" title="Motion" subtitle={currentMotion.name} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title="Motion"
          subtitle="Icons stay still while your phone's animations are off"
          onClose={() => setOpen(false)}
        >
          <OptionGrid label="Motion">
            {[NO_MOTION, ...ICON_MOTIONS].map(({ id, name }) => (
              <OptionTile
                key={name}
                label={name}
                columnCount={3}
                isSelected={id === currentMotion.id}
                onPress={() => {
                  setOpen(false);
                  onChange(id);
                }}
              >
                <MovingGlyph name={glyph} size={32} color={colors.primary} motionId={id} />
              </OptionTile>
            ))}
          </OptionGrid>
        </Sheet>
      )}
    </>
  );
}
