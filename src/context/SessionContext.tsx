import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo, useSyncExternalStore } from 'react';

import type { ApiError } from '@/services/api/ApiError';
import {
  type Me,
  type Member,
  type Organization,
  signOut as revokeSession,
  type User,
} from '@/services/api/generated';
import type { SessionStore, StoredSession } from '@/services/session/createSessionStore';
import { getMeQueryOptions } from '@/services/session/meQuery';

import { createRequiredContext } from './createRequiredContext';

export interface Membership {
  user: User;
  member: Member;
  organization: Organization;
  allowedActions: string[];
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'unavailable'; error: ApiError }
  | { status: 'signedOut'; reason?: string }
  | { status: 'withoutOrganization'; user: User }
  | { status: 'member'; membership: Membership };

interface Session {
  state: SessionState;
  startSession(token: string): Promise<void>;
  refreshSession(): Promise<void>;
  signOut(): void;
  /** Forgets a session that the server has already revoked. */
  endSession(): void;
}

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

function getSessionState(
  stored: StoredSession,
  me: Me | undefined,
  error: ApiError | null,
): SessionState {
  if (!stored.isRestored) return { status: 'loading' };
  if (!stored.token) return { status: 'signedOut', reason: stored.signOutReason };
  if (!me) return error ? { status: 'unavailable', error } : { status: 'loading' };

  const { member, organization } = me;
  return member && organization
    ? { status: 'member', membership: { ...me, member, organization } }
    : { status: 'withoutOrganization', user: me.user };
}

export function SessionProvider({ store, children }: PropsWithChildren<{ store: SessionStore }>) {
  const queryClient = useQueryClient();
  const stored = useSyncExternalStore(store.subscribe, store.getSession);
  const { data: me, error, refetch } = useQuery(getMeQueryOptions(stored.token));

  const session = useMemo<Session>(
    () => ({
      state: getSessionState(stored, me, error),
      async startSession(token) {
        // Loading the member first lets the form lead straight to the home screen.
        await queryClient.prefetchQuery(getMeQueryOptions(token));
        store.startSession(token);
      },
      async refreshSession() {
        await refetch();
      },
      signOut() {
        // The device forgets the token even when the server cannot be reached to revoke it.
        void revokeSession({ auth: stored.token, throwOnError: false });
        store.endSession();
      },
      endSession: () => store.endSession(),
    }),
    [stored, me, error, queryClient, store, refetch],
  );

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** The signed-in member. Use it only on screens that require one. */
export function useMember(): Membership {
  const { state } = useSession();
  if (state.status !== 'member') {
    throw new Error(`useMember requires session status "member", got "${state.status}"`);
  }
  return state.membership;
}
