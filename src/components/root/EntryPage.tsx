import { Redirect } from 'expo-router';

import { getHomePath } from '@/components/shell/screenTable';
import { useSession } from '@/context/SessionContext';

export function EntryPage() {
  const { state } = useSession();

  if (state.status === 'member') return <Redirect href={getHomePath(state.membership.member)} />;
  if (state.status === 'withoutOrganization') return <Redirect href="/create-organization" />;
  return <Redirect href="/sign-in" />;
}
