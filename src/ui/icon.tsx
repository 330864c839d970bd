import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useTheme } from './theme-context';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT = MaterialCommunityIcons.font;

export function isIconName(name: string): name is IconName {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

export function listIconNames(): IconName[] {
  return Object.keys(MaterialCommunityIcons.glyphMap) as IconName[];
}

type IconProps = { name: IconName; size?: number; color?: string };

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
