import type { IconName } from '@/components/ui';
import type { SectionTone } from '@/constants/theme';
import type { Badges, Member, Screen } from '@/services/api/generated';

const screenGroups = ['overview', 'stock', 'buying', 'records'] as const;

interface ScreenDefinition {
  key: Screen;
  /** The file or directory under `app/(tabs)`. */
  routeName: string;
  group: (typeof screenGroups)[number];
  tone: SectionTone;
  icon: IconName;
  activeIcon: IconName;
  /** The four granted screens with the lowest rank become the bottom tabs. */
  tabRank: number;
  badge?: { countKey: keyof Badges; isUrgent: boolean };
}

const definitions = [
  {
    key: 'dashboard',
    routeName: 'dashboard',
    group: 'overview',
    tone: 'blue',
    icon: 'analytics-outline',
    activeIcon: 'analytics',
    tabRank: 10,
  },
  {
    key: 'alerts',
    routeName: 'alerts',
    group: 'overview',
    tone: 'blue',
    icon: 'notifications-outline',
    activeIcon: 'notifications',
    tabRank: 50,
    badge: { countKey: 'activeAlertCount', isUrgent: true },
  },
  {
    key: 'inventory',
    routeName: 'inventory',
    group: 'stock',
    tone: 'green',
    icon: 'cube-outline',
    activeIcon: 'cube',
    tabRank: 20,
  },
  {
    key: 'catalog',
    routeName: 'catalog',
    group: 'stock',
    tone: 'green',
    icon: 'pricetags-outline',
    activeIcon: 'pricetags',
    tabRank: 60,
  },
  {
    key: 'transfers',
    routeName: 'transfers',
    group: 'stock',
    tone: 'indigo',
    icon: 'swap-horizontal-outline',
    activeIcon: 'swap-horizontal',
    tabRank: 40,
    badge: { countKey: 'transferTaskCount', isUrgent: false },
  },
  {
    key: 'purchase_orders',
    routeName: 'orders',
    group: 'buying',
    tone: 'amber',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
    tabRank: 30,
    badge: { countKey: 'orderTaskCount', isUrgent: false },
  },
  {
    key: 'vendors',
    routeName: 'vendors',
    group: 'buying',
    tone: 'amber',
    icon: 'storefront-outline',
    activeIcon: 'storefront',
    tabRank: 70,
  },
  {
    key: 'activity',
    routeName: 'activity',
    group: 'records',
    tone: 'gray',
    icon: 'time-outline',
    activeIcon: 'time',
    tabRank: 90,
  },
  {
    key: 'journal',
    routeName: 'journal',
    group: 'records',
    tone: 'gray',
    icon: 'book-outline',
    activeIcon: 'book',
    tabRank: 100,
    badge: { countKey: 'failedJournalEntryCount', isUrgent: true },
  },
  {
    key: 'users',
    routeName: 'users',
    group: 'records',
    tone: 'purple',
    icon: 'people-outline',
    activeIcon: 'people',
    tabRank: 110,
  },
] as const satisfies ScreenDefinition[];

export type ScreenEntry = ScreenDefinition & { key: (typeof definitions)[number]['key'] };

/** Every screen that a member can be granted and the app can show, in sidebar order. */
export const screenTable: readonly ScreenEntry[] = definitions;

/** Routes that need no grant. */
export const MENU_ROUTE = 'menu';
export const SETTINGS_ROUTE = 'settings';

const MAX_TAB_COUNT = 4;

export function getRoutePath(routeName: string) {
  return `/${routeName}` as const;
}

export function findScreen(routeName: string): ScreenEntry | undefined {
  return screenTable.find((screen) => screen.routeName === routeName);
}

export function getRouteTone(routeName: string): SectionTone {
  return findScreen(routeName)?.tone ?? (routeName === SETTINGS_ROUTE ? 'gray' : 'blue');
}

export function getGrantedScreens(member: Pick<Member, 'screens'>): ScreenEntry[] {
  return screenTable.filter(({ key }) => member.screens.includes(key));
}

export function selectTabScreens(screens: readonly ScreenEntry[]): ScreenEntry[] {
  return [...screens].sort((a, b) => a.tabRank - b.tabRank).slice(0, MAX_TAB_COUNT);
}

export function groupScreens(screens: readonly ScreenEntry[]) {
  return screenGroups
    .map((group) => ({ group, screens: screens.filter((screen) => screen.group === group) }))
    .filter((section) => section.screens.length > 0);
}

/** The member's home screen, or else their first granted screen, or else Settings. */
export function getHomePath(member: Pick<Member, 'screens' | 'homeScreen'>) {
  const screens = getGrantedScreens(member);
  const homeScreen = screens.find(({ key }) => key === member.homeScreen) ?? screens[0];
  return getRoutePath(homeScreen?.routeName ?? SETTINGS_ROUTE);
}
