import { buildLocation, buildMe, buildOrganization } from '../builders';
import type { FakeHandlers } from '../types';

export const FAKE_TOKEN = 'fake-token';

export const accountHandlers: FakeHandlers = {
  getMe: (_request, rows) => rows.me,

  signIn: () => ({ token: FAKE_TOKEN }),

  signUp({ body: { email, displayName } }, rows) {
    const user = { ...rows.me.user, email, displayName };
    rows.me = { user, member: null, organization: null, allowedActions: [] };
    return { token: FAKE_TOKEN };
  },

  signOut() {},

  signOutEverywhere() {},

  requestPasswordReset() {},

  resetPassword() {},

  changePassword() {},

  deleteAccount() {},

  leaveOrganization(_request, rows) {
    rows.me = { user: rows.me.user, member: null, organization: null, allowedActions: [] };
    return { token: FAKE_TOKEN };
  },

  updateProfile({ body }, { me }) {
    if (me.member) Object.assign(me.member, body);
    return Object.assign(me.user, body);
  },

  updateOrganization({ body }, { me }) {
    me.organization = buildOrganization({ ...me.organization, ...body });
    return me.organization;
  },

  createOrganization({ body: { firstLocation, ...fields } }, rows) {
    const location = buildLocation(firstLocation);
    const organization = buildOrganization(fields);
    rows.locations = [location];
    rows.me = { ...buildMe({ locationIds: [location.id] }), user: rows.me.user, organization };
    return organization;
  },
};
