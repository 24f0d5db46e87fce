import * as z from 'zod';

import { describeGrants } from './describeGrants';
import type { Describer } from './describer';

const actionSchema = z.enum(['created', 'resent', 'revoked']);

export const describeInvitation: Describer = (entry, { t }) => {
  const action = actionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  return {
    icon: action === 'revoked' ? 'close-circle-outline' : 'mail-outline',
    tone: 'purple',
    sentence: t(`activity.invitation.${action}`, { name: entry.entityName }),
    details: describeGrants(entry, t),
  };
};
