import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/components/ui';

import { NavigationItem, type NavigationBarProps } from './NavigationItem';
import { ScreenItem } from './ScreenItem';
import { MENU_ROUTE, selectTabScreens } from './screenTable';
import { useGrantedScreens } from './useGrantedScreens';

export function BottomTabs(barProps: NavigationBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screens, getBadgeCount } = useGrantedScreens();
  const tabScreens = selectTabScreens(screens);
  const menuScreens = screens.filter((screen) => !tabScreens.includes(screen));
  return (
    <View
      role="tablist"
      aria-label={t('shell.navigation')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabScreens.map((screen) => (
        <ScreenItem
          key={screen.key}
          {...barProps}
          variant="tab"
          screen={screen}
          badgeCount={getBadgeCount(screen)}
        />
      ))}
      <NavigationItem
        variant="tab"
        icon="menu-outline"
        activeIcon="menu"
        tone="blue"
        label={t('shell.menu')}
        isActive={!tabScreens.some(({ routeName }) => routeName === barProps.activeRouteName)}
        badgeCount={menuScreens.reduce((total, screen) => total + getBadgeCount(screen), 0)}
        isUrgent
        onPress={() => barProps.onNavigate(MENU_ROUTE)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
}));
