import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSession } from '@/context/SessionContext';

/** Reloads the member's grants on each navigation, which may otherwise show only cached data. */
export function SessionRefresher() {
  const { refreshSession } = useSession();
  const pathname = usePathname();
  const previousPathname = useRef(pathname);

  useEffect(() => {
    if (previousPathname.current === pathname) return;
    previousPathname.current = pathname;
    void refreshSession();
  }, [pathname, refreshSession]);

  return null;
}
