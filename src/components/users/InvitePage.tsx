import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  Column,
  FormPage,
  goBack,
  Page,
  QueryState,
  Row,
  Text,
} from '@/components/ui';
import { useGrantOptions } from '@/hooks/useTeam';
import type { IssuedInvitation } from '@/services/api/generated';

import { FOOTER_BUTTON_STYLE } from './DetailPanel';
import { getGrantValues, type GrantValues } from './grantValues';
import { InvitationCode } from './InvitationCode';
import { InviteForm } from './InviteForm';

const JOIN_STEPS = ['open', 'account', 'code'] as const;

const returnToUsers = () => goBack('/users');

export function InvitePage() {
  const { t } = useTranslation();
  const optionsQuery = useGrantOptions();
  const [invitation, setInvitation] = useState<IssuedInvitation>();
  const [previousGrants, setPreviousGrants] = useState<GrantValues>();
  const options = optionsQuery.data;
  const defaultRole = options?.roles[0];

  function handleSent(sentInvitation: IssuedInvitation) {
    setInvitation(sentInvitation);
    setPreviousGrants(getGrantValues(sentInvitation));
  }

  if (invitation)
    return <SentStep invitation={invitation} onInviteAnother={() => setInvitation(undefined)} />;
  if (options && defaultRole) {
    return (
      <InviteForm
        options={options}
        defaultRole={defaultRole}
        previousGrants={previousGrants}
        onBack={returnToUsers}
        onSent={handleSent}
      />
    );
  }
  return (
    <Page title={t('users.invite.title')} onBack={returnToUsers}>
      <QueryState query={optionsQuery}>{() => null}</QueryState>
    </Page>
  );
}

interface SentStepProps {
  invitation: IssuedInvitation;
  onInviteAnother: () => void;
}

function SentStep({ invitation, onInviteAnother }: SentStepProps) {
  const { t } = useTranslation();
  return (
    <FormPage
      title={t('users.invite.sentTitle')}
      onBack={returnToUsers}
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            label={t('users.invite.another')}
            onPress={onInviteAnother}
            style={FOOTER_BUTTON_STYLE}
          />
          <Button
            label={t('common.actions.done')}
            onPress={returnToUsers}
            style={FOOTER_BUTTON_STYLE}
          />
        </Row>
      }
    >
      <Card>
        <InvitationCode invitation={invitation} />
      </Card>
      <Card title={t('users.code.stepsTitle')}>
        <Column gap="md">
          {JOIN_STEPS.map((step, index) => (
            <Row key={step} gap="md">
              <Avatar name={String(index + 1)} tone="purple" size={32} />
              <Column flex={1}>
                <Text>{t(`users.code.steps.${step}`)}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </FormPage>
  );
}
