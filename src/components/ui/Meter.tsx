import { View, type DimensionValue } from 'react-native';

import { radius, type Tone } from '@/constants/theme';

import { createStylesHook, useAppTheme } from './theming';

interface MeterProps {
  /** The filled share, clamped to 0..1. */
  fraction: number;
  tone?: Tone;
  width?: DimensionValue;
}

/** Decorative: the figure that it illustrates must also be shown as text. */
export function Meter({ fraction, tone = 'green', width = '100%' }: MeterProps) {
  const { tones } = useAppTheme();
  const styles = useStyles();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.track, { width }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].bright }]} />
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
