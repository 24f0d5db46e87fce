import { useTranslation } from 'react-i18next';

import { NavigationItem, type NavigationBarProps } from './NavigationItem';
import type { ScreenEntry } from './screenTable';

interface ScreenItemProps extends NavigationBarProps {
  screen: ScreenEntry;
  variant: 'sidebar' | 'rail' | 'tab';
  badgeCount: number;
}

export function ScreenItem({
  screen,
  variant,
  badgeCount,
  activeRouteName,
  onNavigate,
}: ScreenItemProps) {
  const { t } = useTranslation();
  return (
    <NavigationItem
      variant={variant}
      icon={screen.icon}
      activeIcon={screen.activeIcon}
      tone={screen.tone}
      label={t(`shell.screens.${screen.key}`)}
      shortLabel={t(`shell.shortNames.${screen.key}`)}
      isActive={screen.routeName === activeRouteName}
      badgeCount={badgeCount}
      isUrgent={screen.badge?.isUrgent}
      onPress={() => onNavigate(screen.routeName)}
    />
  );
}
