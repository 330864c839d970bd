import type { ViewStyle } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

export type IconMotion = { id: string; name: string; animation: CSSAnimationProperties<ViewStyle> };

/** Each begins and ends at rest. Ids are stored in the database and in backups. */
export const ICON_MOTIONS: IconMotion[] = [
  {
    id: 'pulse',
    name: 'Pulse',
    animation: {
      animationDuration: '1.6s',
      animationTimingFunction: 'ease-in-out',
      animationName: { '0%, 100%': { transform: [{ scale: 1 }] }, '50%': { transform: [{ scale: 1.22 }] } },
    },
  },
  {
    id: 'spin',
    name: 'Spin',
    animation: {
      animationDuration: '4s',
      animationTimingFunction: 'linear',
      animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
    },
  },
  {
    id: 'bounce',
    name: 'Bounce',
    animation: {
      animationDuration: '1.8s',
      animationTimingFunction: 'ease-in-out',
      animationName: {
        '0%, 40%, 65%, 100%': { transform: [{ translateY: '0%' }] },
        '20%': { transform: [{ translateY: '-24%' }] },
        '52%': { transform: [{ translateY: '-9%' }] },
      },
    },
  },
  {
    id: 'swing',
    name: 'Swing',
    animation: {
      animationDuration: '2.2s',
      animationTimingFunction: 'ease-in-out',
      animationName: {
        '0%, 70%, 100%': { transform: [{ rotate: '0deg' }] },
        '14%': { transform: [{ rotate: '18deg' }] },
        '32%': { transform: [{ rotate: '-15deg' }] },
        '52%': { transform: [{ rotate: '8deg' }] },
      },
    },
  },
  {
    id: 'fade',
    name: 'Fade',
    animation: {
      animationDuration: '2.4s',
      animationTimingFunction: 'ease-in-out',
      animationName: { '0%, 100%': { opacity: 1 }, '50%': { opacity: 0.3 } },
    },
  },
];

export function findIconMotion(motionId: string | null): IconMotion | undefined {
  return ICON_MOTIONS.find(({ id }) => id === motionId);
}
