import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { useAppTheme, useLayout } from '@/components/ui';

import { BottomTabs } from './BottomTabs';
import { ScreenGuard } from './ScreenGuard';
import { getRoutePath } from './screenTable';
import { Sidebar } from './Sidebar';

function NavigationBar({ state, navigation }: BottomTabBarProps) {
  const { isCompact, isExpanded } = useLayout();
  const activeRouteName = state.routes[state.index]?.name ?? '';

  // Another section resumes where it was left; the current one returns to its first page.
  function navigateToSection(routeName: string) {
    if (routeName === activeRouteName) router.dismissTo(getRoutePath(routeName));
    else navigation.navigate(routeName);
  }

  const barProps = { activeRouteName, onNavigate: navigateToSection };
  if (isCompact) return <BottomTabs {...barProps} />;
  return <Sidebar {...barProps} variant={isExpanded ? 'sidebar' : 'rail'} />;
}

/** One navigator serves every width, so that a rotation moves the bar and keeps each page's state. */
export function AppShell() {
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <NavigationBar {...props} />}
      screenLayout={({ route, children }) => (
        <ScreenGuard routeName={route.name}>{children}</ScreenGuard>
      )}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isCompact ? 'bottom' : 'left',
        sceneStyle: { backgroundColor: palette.background },
      }}
    />
  );
}
