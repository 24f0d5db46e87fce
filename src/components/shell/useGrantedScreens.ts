import { useMember } from '@/context/SessionContext';
import { useBadges } from '@/hooks/useBadges';

import { getGrantedScreens, type ScreenEntry } from './screenTable';

export function useGrantedScreens() {
  const { member } = useMember();
  const badges = useBadges();
  return {
    screens: getGrantedScreens(member),
    getBadgeCount: ({ badge }: ScreenEntry) => (badge && badges ? badges[badge.countKey] : 0),
  };
}
