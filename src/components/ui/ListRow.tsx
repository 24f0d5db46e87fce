import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theming';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  hasChevron?: boolean;
  /** Replaces the accessible name, which is otherwise all of the row's text. */
  accessibilityLabel?: string;
}

/** `children` render under the subtitle. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isSelected = false,
  hasChevron = false,
  accessibilityLabel,
  children,
}: ListRowProps) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const trailingGroup = trailing ? (
    <View style={[styles.trailing, hasLargeText && styles.stacked]}>{trailing}</View>
  ) : null;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color={isSelected ? 'muted' : 'secondary'}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {hasLargeText && trailingGroup}
      </View>
      {!hasLargeText && trailingGroup}
      {hasChevron && <Icon name="chevron-forward" size={16} color="secondary" />}
    </>
  );
  const rowStyle = [styles.row, isSelected && styles.selected];

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: section.tint },
  texts: { flex: 1 },
  stacked: { flexWrap: 'wrap', marginTop: spacing.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
