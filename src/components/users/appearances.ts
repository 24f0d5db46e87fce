import type { Tone } from '@/constants/theme';
import type { InvitationStatus, Role } from '@/services/api/generated';

export const roleTones: Record<Role, Tone> = { owner: 'blue', manager: 'purple', staff: 'gray' };

export const invitationTones: Record<InvitationStatus, Tone> = {
  pending: 'amber',
  expired: 'red',
  suspended: 'red',
  revoked: 'gray',
};
