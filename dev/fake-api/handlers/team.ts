import { buildMe } from '../builders';
import { getPage, getRow } from '../helpers';
import {
  buildGrantOptions,
  buildInvitation,
  buildTeamMember,
  FAKE_INVITATION_CODE,
} from '../teamBuilders';
import type { FakeHandlers } from '../types';

export const teamHandlers: FakeHandlers = {
  listMembers: ({ query }, rows) => getPage(rows.members, query),

  updateMember({ path, body }, rows) {
    const member = getRow(rows.members, path.id);
    return Object.assign(member, body, { version: member.version + 1 });
  },

  getGrantOptions: (_request, rows) => buildGrantOptions(rows.locations),

  listInvitations: ({ query }, rows) => getPage(rows.invitations, query),

  createInvitation({ body }, rows) {
    const invitation = buildInvitation(body);
    rows.invitations.unshift(invitation);
    return { ...invitation, code: FAKE_INVITATION_CODE };
  },

  resendInvitation: ({ path }, rows) => ({
    ...getRow(rows.invitations, path.id),
    code: FAKE_INVITATION_CODE,
  }),

  revokeInvitation({ path }, rows) {
    const invitation = getRow(rows.invitations, path.id);
    rows.invitations = rows.invitations.filter(({ id }) => id !== path.id);
    return { ...invitation, status: 'revoked' };
  },

  acceptInvitation(_request, rows) {
    const member = buildTeamMember();
    rows.me = { ...buildMe(member), user: rows.me.user };
    return member;
  },
};
