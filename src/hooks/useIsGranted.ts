import { useMember } from '@/context/SessionContext';
import type { Screen } from '@/services/api/generated';

/** Whether the signed-in member may open `screen`. */
export function useIsGranted(screen: Screen): boolean {
  return useMember().member.screens.includes(screen);
}
