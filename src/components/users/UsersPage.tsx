import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/editing/HeaderAction';
import { Button, EmptyState, QueryState, SplitPage, useLayout } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { type Team, useGrantOptions, useTeam } from '@/hooks/useTeam';

import { isEditable, TeamDetail } from './TeamDetail';
import { TeamList } from './TeamList';
import { useTeamSelection } from './useTeamSelection';

const openInvite = () => router.push('/users/invite');

export function UsersPage() {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const canInvite = useIsAllowed('createInvitation');
  const teamQuery = useTeam();
  // Loading the options with the list lets the editor open at once, also after going offline.
  const optionsQuery = useGrantOptions();
  const selection = useTeamSelection();
  const { selectedId } = selection;
  const team = teamQuery.data;
  const selectedMember = team?.members.find(({ id }) => id === selectedId);
  const isFirstUse = canInvite && team?.members.length === 1 && team.invitations.length === 0;

  function getSubtitle({ members, invitations }: Team) {
    const activeCount = members.filter(({ active }) => active).length;
    return invitations.length > 0
      ? t('users.subtitleWithInvited', { activeCount, invitedCount: invitations.length })
      : t('users.activeCount', { count: activeCount });
  }

  function getDetailTitle() {
    if (team?.invitations.some(({ id }) => id === selectedId)) return t('users.invitation.title');
    return t(
      selectedMember && isEditable(selectedMember)
        ? 'users.member.editTitle'
        : 'users.member.viewTitle',
    );
  }

  const firstUseState = isFirstUse && (
    <EmptyState
      icon="people-outline"
      title={t('users.firstUse.title')}
      message={t('users.firstUse.message')}
    >
      <Button icon="person-add-outline" label={t('users.firstUse.action')} onPress={openInvite} />
    </EmptyState>
  );
  const selectionPrompt = (
    <EmptyState
      icon="person-outline"
      tone="gray"
      title={t('users.placeholder.title')}
      message={t('users.placeholder.message')}
    />
  );

  return (
    <>
      <SplitPage
        title={t('users.title')}
        subtitle={team && getSubtitle(team)}
        actions={
          canInvite && (
            <HeaderAction
              icon="person-add-outline"
              label={t('users.invite.title')}
              onPress={openInvite}
            />
          )
        }
        list={
          <QueryState query={teamQuery}>
            {(loadedTeam) => (
              <TeamList
                team={loadedTeam}
                selection={selection}
                onRefresh={teamQuery.refetch}
                footer={!isExpanded && firstUseState}
              />
            )}
          </QueryState>
        }
        detail={
          selectedId &&
          team && (
            <TeamDetail
              key={selectedId}
              team={team}
              optionsQuery={optionsQuery}
              selection={selection}
            />
          )
        }
        detailHeader={{ title: getDetailTitle(), subtitle: selectedMember?.displayName }}
        placeholder={team && (firstUseState || selectionPrompt)}
        onCloseDetail={selection.closeDetail}
      />
      {selection.discardDialog}
    </>
  );
}
