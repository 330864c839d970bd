import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/ui/touchable';

type WidgetTouchAreaProps = {
  label: string;
  /** Omitted in a preview, which has no controls. */
  onPress: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function WidgetTouchArea({ label, onPress, style, children }: WidgetTouchAreaProps): ReactNode {
  if (onPress === undefined) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Touchable label={label} onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}
