import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useAppTheme } from './theming';

/** Boxes stacked on a shelf up to a dashed par line. The geometry matches assets/icon.svg. */
export function Logo({ size = 40 }: { size?: number }) {
  const { palette, tones } = useAppTheme();
  const fill = palette.onBand;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={tones.blue.band} />
        {[13, 23.5, 34, 44.5].map((x) => (
          <Rect key={x} x={x} y={14} width={6.5} height={3} rx={1.5} fill={fill} opacity={0.7} />
        ))}
        <Rect x={26} y={20} width={12} height={11} rx={2.5} fill={fill} />
        <Rect x={19} y={33} width={12} height={11} rx={2.5} fill={fill} />
        <Rect x={33} y={33} width={12} height={11} rx={2.5} fill={fill} />
        <Rect x={13} y={46} width={38} height={4} rx={2} fill={fill} />
      </Svg>
    </View>
  );
}
