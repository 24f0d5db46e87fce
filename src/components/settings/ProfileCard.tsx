import { useTranslation } from 'react-i18next';

import { Avatar, Card, Column, Row, StatusBadge, Text } from '@/components/ui';
import { useMember } from '@/context/SessionContext';

export function ProfileCard() {
  const { t } = useTranslation();
  const { displayName, email, role } = useMember().member;
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={displayName} tone="blue" size={64} />
        <Column gap="xs" flex={1}>
          <Text variant="heading" role="heading">
            {displayName}
          </Text>
          <Text variant="secondary">{email}</Text>
          <Row>
            <StatusBadge label={t(`common.roles.${role}`)} tone="blue" />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
