import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useAppTheme } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/theme';

import { CountBadge, IconBadge } from './CountBadge';
import type { ScreenEntry } from './screenTable';

export interface NavigationBarProps {
  activeRouteName: string;
  onNavigate: (routeName: string) => void;
}

interface NavigationItemProps extends Pick<ScreenEntry, 'icon' | 'activeIcon' | 'tone'> {
  variant: 'sidebar' | 'rail' | 'tab';
  label: string;
  /** Replaces `label` in the rail and the tab bar. */
  shortLabel?: string;
  isActive: boolean;
  badgeCount: number;
  isUrgent?: boolean;
  onPress: () => void;
}

export function NavigationItem({
  variant,
  icon,
  activeIcon,
  tone,
  label,
  shortLabel = label,
  isActive,
  badgeCount,
  isUrgent,
  onPress,
}: NavigationItemProps) {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const color = isActive ? tone : 'muted';
  const weight = isActive ? 'semibold' : 'medium';
  const iconName = isActive ? activeIcon : icon;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      accessibilityHint={
        badgeCount > 0 ? t('shell.pendingCount', { count: badgeCount }) : undefined
      }
      onPress={onPress}
      style={[
        styles[variant],
        isActive && variant !== 'tab' && { backgroundColor: tones[tone].tint },
      ]}
    >
      {variant === 'sidebar' ? (
        <>
          <Icon name={iconName} color={color} />
          <Text
            color={color}
            weight={weight}
            maxFontSizeMultiplier={1.4}
            style={styles.sidebarLabel}
          >
            {label}
          </Text>
          <CountBadge count={badgeCount} isUrgent={isUrgent} />
        </>
      ) : (
        <>
          <View style={styles.iconArea}>
            <Icon name={iconName} size={24} color={color} />
            <IconBadge count={badgeCount} isUrgent={isUrgent} />
          </View>
          <Text
            color={color}
            weight={weight}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.1}
            style={styles.shortLabel}
          >
            {shortLabel}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const stackedItem = {
  minHeight: sizes.tabBar,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 2,
} as const;

const styles = StyleSheet.create({
  sidebar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  rail: { ...stackedItem, paddingVertical: spacing.sm, borderRadius: radius.card },
  tab: { ...stackedItem, flex: 1, paddingTop: spacing.xs },
  sidebarLabel: { flex: 1 },
  iconArea: { alignSelf: 'stretch', alignItems: 'center' },
  shortLabel: { fontSize: 11.5, lineHeight: 16 },
});
