import * as z from 'zod';

import type { IconName } from '@/components/ui';

import { describeGrants } from './describeGrants';
import { describeChange, parseSnapshots, type Describer } from './describer';

const actionSchema = z.enum([
  'joined',
  'updated',
  'deactivated',
  'reactivated',
  'left',
  'account_deleted',
  'password_changed',
  'password_reset',
  'signed_out_everywhere',
]);

const icons: Record<z.infer<typeof actionSchema>, IconName> = {
  joined: 'person-add-outline',
  updated: 'person-outline',
  deactivated: 'person-remove-outline',
  reactivated: 'person-add-outline',
  left: 'exit-outline',
  account_deleted: 'trash-outline',
  password_changed: 'key-outline',
  password_reset: 'key-outline',
  signed_out_everywhere: 'log-out-outline',
};

export const describeMember: Describer = (entry, { t }) => {
  const action = actionSchema.safeParse(entry.action).data;
  if (!action) return undefined;

  const { before, after } = parseSnapshots(entry, { displayName: z.string() });
  const rename =
    before?.displayName &&
    describeChange(t, t('activity.fields.name'), before.displayName, after?.displayName);
  return {
    icon: icons[action],
    tone: 'purple',
    sentence: t(`activity.member.${rename ? 'renamed' : action}`, { name: entry.entityName }),
    details: [rename, ...describeGrants(entry, t)],
  };
};
