import { Pressable, View } from 'react-native';

import { radius, shadows, sizes, spacing } from '@/constants/theme';

import { Text } from './Text';
import { createStylesHook } from './theming';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled = false,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed]}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({ palette, section, tones }) => ({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dimmed: { opacity: 0.55 },
  texts: { flexGrow: 1, flexShrink: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: tones.gray.bright },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: section.band },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: palette.onBand,
    boxShadow: shadows.raised,
  },
}));
