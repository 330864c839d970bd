import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import type { Glow } from '@/domain/appearance/animated-backgrounds';

/** From a glow's center to its edge, evenly spaced. */
const STOP_OPACITIES = [1, 0.85, 0.5, 0.15, 0];

/** Fills its parent with an animated background at rest, as `BackgroundPainter.kt` draws it. */
export function StillGlows({ glows }: { glows: readonly Glow[] }): ReactNode {
  const idPrefix = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {glows.map(({ color }, index) => (
            <RadialGradient key={index} id={`${idPrefix}${index}`}>
              {STOP_OPACITIES.map((opacity, stopIndex) => (
                <Stop
                  key={opacity}
                  offset={stopIndex / (STOP_OPACITIES.length - 1)}
                  stopColor={color}
                  stopOpacity={opacity}
                />
              ))}
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ x, y, width, height }, index) => (
          <Ellipse key={index} cx={x} cy={y} rx={width / 2} ry={height / 2} fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
}
