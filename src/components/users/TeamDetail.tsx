import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, QueryState } from '@/components/ui';
import { useMember } from '@/context/SessionContext';
import type { Team, useGrantOptions } from '@/hooks/useTeam';
import type { TeamMember } from '@/services/api/generated';

import { roleTones } from './appearances';
import { DetailPanel } from './DetailPanel';
import { GrantSummary } from './GrantSummary';
import { InvitationDetail } from './InvitationDetail';
import { MemberEditor } from './MemberEditor';
import type { TeamSelection } from './useTeamSelection';

export const isEditable = (member: TeamMember) => member.allowedActions.includes('updateMember');

interface TeamDetailProps {
  team: Team;
  optionsQuery: ReturnType<typeof useGrantOptions>;
  selection: TeamSelection;
}

export function TeamDetail({ team, optionsQuery, selection }: TeamDetailProps) {
  const { t } = useTranslation();
  const member = team.members.find(({ id }) => id === selection.selectedId);
  const invitation = team.invitations.find(({ id }) => id === selection.selectedId);

  if (invitation)
    return <InvitationDetail invitation={invitation} onRevoked={selection.closeDetail} />;
  if (!member) {
    return (
      <EmptyState
        icon="person-remove-outline"
        tone="gray"
        title={t('users.notListed.title')}
        message={t('users.notListed.message')}
      />
    );
  }
  if (!isEditable(member)) return <ReadOnlyMember member={member} />;
  return (
    // A failed refresh is already reported for the team, and the loaded options remain usable.
    <QueryState query={{ ...optionsQuery, isRefetchError: false }}>
      {(options) => <MemberEditor member={member} options={options} selection={selection} />}
    </QueryState>
  );
}

function ReadOnlyMember({ member }: { member: TeamMember }) {
  const { t } = useTranslation();
  const isSelf = useMember().member.id === member.id;
  const reason = isSelf && member.role !== 'owner' ? 'self' : member.role;
  return (
    <DetailPanel title={member.displayName} subtitle={member.email} tone={roleTones[member.role]}>
      <Banner
        tone="info"
        icon="lock-closed-outline"
        message={t(`users.member.readOnly.${reason}`)}
      />
      {!member.active && (
        <Banner
          tone="warning"
          title={t('users.deactivated')}
          message={t('users.member.inactiveDescription')}
        />
      )}
      <GrantSummary grants={member} />
    </DetailPanel>
  );
}
