import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Text, type ContentColor } from './Text';
import { createStylesHook } from './theming';

interface StatTileProps {
  label: string;
  value: string;
  color?: ContentColor;
}

/** A labelled figure inside a card. Tiles in a wrapping `Row` share its width and never clip `value`. */
export function StatTile({ label, value, color }: StatTileProps) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="secondary">{label}</Text>
      <Text variant="figureLarge" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 88,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.inset,
  },
  value: { fontSize: 22, lineHeight: 28 },
}));
