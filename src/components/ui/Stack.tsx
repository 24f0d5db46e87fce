import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 'lg', align, justify, flex, style, ...viewProps }: ColumnProps) {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...columnProps
}: ColumnProps & { wrap?: boolean }) {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...columnProps} gap={gap} align={align} style={[direction, style]} />;
}
