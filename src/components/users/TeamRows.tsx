import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, StatusBadge } from '@/components/ui';
import { useMember } from '@/context/SessionContext';
import type { Invitation, TeamMember } from '@/services/api/generated';

import { invitationTones, roleTones } from './appearances';
import { formatLocations } from './formatLocations';

interface RowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function MemberRow({ member, ...rowProps }: RowProps & { member: TeamMember }) {
  const { t } = useTranslation();
  const isSelf = useMember().member.id === member.id;
  const { displayName: name, role, active } = member;
  const tone = active ? roleTones[role] : 'gray';
  return (
    <ListRow
      {...rowProps}
      title={isSelf ? t('users.you', { name }) : name}
      subtitle={formatLocations(member)}
      leading={<Avatar name={name} tone={tone} />}
      trailing={
        <StatusBadge label={t(active ? `common.roles.${role}` : 'users.deactivated')} tone={tone} />
      }
    />
  );
}

export function InvitationRow({ invitation, ...rowProps }: RowProps & { invitation: Invitation }) {
  const { t } = useTranslation();
  const { email, role, status } = invitation;
  const tone = invitationTones[status];
  return (
    <ListRow
      {...rowProps}
      title={email}
      subtitle={t('users.invitation.summary', {
        role: t(`common.roles.${role}`),
        locations: formatLocations(invitation),
      })}
      leading={<Avatar name={email} tone={tone} />}
      trailing={<StatusBadge label={t(`users.invitation.statuses.${status}`)} tone={tone} />}
    />
  );
}
