import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Column, EmptyState, ScrollPane, SearchField, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Team } from '@/hooks/useTeam';
import type { Invitation, TeamMember } from '@/services/api/generated';
import { zRole } from '@/services/api/generated/zod.gen';

import { InvitationRow, MemberRow } from './TeamRows';
import type { TeamSelection } from './useTeamSelection';

const MAX_ROWS_WITHOUT_SEARCH = 8;

const compareRoles = (first: TeamMember, second: TeamMember) =>
  zRole.options.indexOf(first.role) - zRole.options.indexOf(second.role);

function matchesSearch(person: TeamMember | Invitation, search: string) {
  const name = 'displayName' in person ? person.displayName : '';
  const text = [name, person.email, ...person.locationNames].join(' ');
  return text.toLowerCase().includes(search.trim().toLowerCase());
}

interface TeamListProps {
  team: Team;
  selection: TeamSelection;
  onRefresh: () => Promise<unknown>;
  /** Scrolls under the rows. */
  footer?: ReactNode;
}

export function TeamList({ team, selection, onRefresh, footer }: TeamListProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const members = team.members.filter((member) => matchesSearch(member, search)).sort(compareRoles);
  const invitations = team.invitations.filter((invitation) => matchesSearch(invitation, search));
  const isSearchable =
    search !== '' || team.members.length + team.invitations.length > MAX_ROWS_WITHOUT_SEARCH;

  const getRowProps = (id: string) => ({
    isSelected: id === selection.selectedId,
    onPress: () => selection.selectId(id),
  });
  const renderMember = (member: TeamMember) => (
    <MemberRow key={member.id} member={member} {...getRowProps(member.id)} />
  );
  const renderInvitation = (invitation: Invitation) => (
    <InvitationRow key={invitation.id} invitation={invitation} {...getRowProps(invitation.id)} />
  );

  return (
    <>
      {isSearchable && (
        <View style={{ marginBottom: spacing.sm }}>
          <SearchField placeholder={t('users.search')} value={search} onChangeText={setSearch} />
        </View>
      )}
      {members.length + invitations.length === 0 ? (
        <EmptyState
          icon="search-outline"
          tone="gray"
          title={t('users.noResults.title')}
          message={t('users.noResults.message')}
        >
          <Button
            variant="secondary"
            label={t('common.actions.clearFilters')}
            onPress={() => setSearch('')}
          />
        </EmptyState>
      ) : (
        <ScrollPane onRefresh={onRefresh}>
          <Section rows={members.filter(({ active }) => active).map(renderMember)} />
          <Section title={t('users.sections.invited')} rows={invitations.map(renderInvitation)} />
          <Section
            title={t('users.sections.deactivated')}
            rows={members.filter(({ active }) => !active).map(renderMember)}
          />
          {footer}
        </ScrollPane>
      )}
    </>
  );
}

function Section({ title, rows }: { title?: string; rows: ReactNode[] }) {
  if (rows.length === 0) return null;
  return (
    <Column gap="sm">
      {title ? (
        <Text variant="label" color="muted" role="heading">
          {title}
        </Text>
      ) : null}
      <Card variant="rows">{rows}</Card>
    </Column>
  );
}
