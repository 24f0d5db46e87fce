import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { useAppTheme } from './theming';

interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style' | 'theme'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a ripple on Android and a highlight on iOS, clipped to its radius. */
export function Touchable({ children, role = 'button', ...rippleProps }: TouchableProps) {
  const { palette } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={palette.pressed}
      underlayColor={palette.pressed}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
