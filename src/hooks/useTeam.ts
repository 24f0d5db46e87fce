import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createInvitation,
  type CreateInvitationInput,
  getGrantOptions,
  type Invitation,
  listInvitations,
  listMembers,
  resendInvitation,
  revokeInvitation,
  type TeamMember,
  updateMember,
  type UpdateMemberInput,
} from '@/services/api/generated';
import { fetchAllPages } from '@/services/api/pagination';

export interface Team {
  members: TeamMember[];
  invitations: Invitation[];
}

/** One query for both lists, so that an accepted invitation and its new member swap together. */
export function useTeam() {
  return useQuery({
    queryKey: ['team'],
    async queryFn({ signal }): Promise<Team> {
      const [members, invitations] = await Promise.all([
        fetchAllPages((query) => listMembers({ query, signal })),
        fetchAllPages((query) => listInvitations({ query, signal })),
      ]);
      return { members, invitations };
    },
  });
}

export function useGrantOptions() {
  return useQuery({
    queryKey: ['grantOptions'],
    queryFn: async ({ signal }) => (await getGrantOptions({ signal })).data,
  });
}

export function useUpdateMember(id: string) {
  return useMutation({
    mutationFn: async (body: Required<UpdateMemberInput>) =>
      (await updateMember({ path: { id }, body })).data,
  });
}

export function useCreateInvitation() {
  return useMutation({
    mutationFn: async (body: Required<CreateInvitationInput>) =>
      (await createInvitation({ body })).data,
  });
}

export function useResendInvitation(id: string) {
  return useMutation({ mutationFn: async () => (await resendInvitation({ path: { id } })).data });
}

export function useRevokeInvitation(id: string) {
  return useMutation({ mutationFn: () => revokeInvitation({ path: { id } }) });
}
