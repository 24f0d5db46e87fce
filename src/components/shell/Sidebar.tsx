import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Avatar,
  Column,
  createStylesHook,
  Icon,
  Logo,
  Text,
  Touchable,
  useAppTheme,
} from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useMember } from '@/context/SessionContext';

import type { NavigationBarProps } from './NavigationItem';
import { ScreenItem } from './ScreenItem';
import { getRouteTone, groupScreens, SETTINGS_ROUTE } from './screenTable';
import { useGrantedScreens } from './useGrantedScreens';

const WIDTHS = { sidebar: 244, rail: 88 };

export function Sidebar({
  variant,
  ...barProps
}: NavigationBarProps & { variant: 'sidebar' | 'rail' }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { member, organization } = useMember();
  const { screens, getBadgeCount } = useGrantedScreens();
  const isRail = variant === 'rail';
  const isSettingsActive = barProps.activeRouteName === SETTINGS_ROUTE;
  // The status bar has white text, so the header band continues behind it over the sidebar.
  const statusBarBackground = {
    height: insets.top,
    backgroundColor: tones[getRouteTone(barProps.activeRouteName)].band,
  };
  const frame = {
    width: WIDTHS[variant] + insets.left,
    paddingLeft: insets.left,
    paddingTop: Math.max(insets.top, spacing.md),
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.sidebar, frame]}>
      <View style={[styles.statusBarBackground, statusBarBackground]} />
      <View style={[styles.brand, isRail && styles.centered]}>
        <Logo />
        {!isRail && (
          <Column gap="none" flex={1}>
            <Text variant="cardTitle" maxFontSizeMultiplier={1.4}>
              {t('common.appName')}
            </Text>
            <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {organization.name}
            </Text>
          </Column>
        )}
      </View>
      <ScrollView
        role="tablist"
        aria-label={t('shell.navigation')}
        contentContainerStyle={[styles.items, isRail && styles.railItems]}
      >
        {groupScreens(screens).map((section, index) => (
          <Fragment key={section.group}>
            {index > 0 && isRail && <View style={styles.separator} />}
            {index > 0 && !isRail && (
              <Text
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={1.4}
                style={styles.groupTitle}
              >
                {t(`shell.groups.${section.group}`)}
              </Text>
            )}
            {section.screens.map((screen) => (
              <ScreenItem
                key={screen.key}
                {...barProps}
                variant={variant}
                screen={screen}
                badgeCount={getBadgeCount(screen)}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <Touchable
          aria-label={t('shell.account', { name: member.displayName })}
          aria-selected={isSettingsActive}
          onPress={() => barProps.onNavigate(SETTINGS_ROUTE)}
          style={[
            styles.account,
            isRail && styles.centered,
            isSettingsActive && styles.activeAccount,
          ]}
        >
          <Avatar name={member.displayName} />
          {!isRail && (
            <>
              <Column gap="none" flex={1}>
                <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {member.displayName}
                </Text>
                <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.4}>
                  {t(`common.roles.${member.role}`)}
                </Text>
              </Column>
              <Icon name={isSettingsActive ? 'settings' : 'settings-outline'} />
            </>
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ palette, tones }) => ({
  sidebar: { borderRightWidth: 1, borderRightColor: palette.border, backgroundColor: palette.card },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: -1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: 18,
  },
  centered: { justifyContent: 'center' },
  items: { gap: 2, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  railItems: { paddingHorizontal: 6 },
  groupTitle: { paddingHorizontal: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    marginVertical: 6,
    backgroundColor: palette.border,
  },
  footer: {
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.control,
  },
  activeAccount: { backgroundColor: tones.gray.tint },
}));
