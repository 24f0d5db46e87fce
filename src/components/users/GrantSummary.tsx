import { useTranslation } from 'react-i18next';

import { getGrantedScreens } from '@/components/shell/screenTable';
import { Field, Row, StatusBadge, Text } from '@/components/ui';
import type { Invitation, TeamMember } from '@/services/api/generated';

import { formatLocations } from './formatLocations';

/** Grants that cannot be edited. */
export function GrantSummary({ grants }: { grants: TeamMember | Invitation }) {
  const { t } = useTranslation();
  const screens = getGrantedScreens(grants);
  const homeScreen = screens.find(({ key }) => key === grants.homeScreen);
  return (
    <>
      <Field label={t('users.fields.role')} hint={t(`users.roleHints.${grants.role}`)}>
        <Text>{t(`common.roles.${grants.role}`)}</Text>
      </Field>
      {grants.permissions.length > 0 && (
        <Field label={t('users.fields.permissions')}>
          {grants.permissions.map((permission) => (
            <Text key={permission}>{t(`users.permissions.${permission}.label`)}</Text>
          ))}
        </Field>
      )}
      <Field label={t('users.fields.locationIds')}>
        <Text>{formatLocations(grants)}</Text>
      </Field>
      <Field label={t('users.fields.screens')}>
        <Row wrap>
          {screens.map(({ key }) => (
            <StatusBadge key={key} label={t(`shell.screens.${key}`)} tone="purple" />
          ))}
        </Row>
      </Field>
      {homeScreen && (
        <Field label={t('users.fields.homeScreen')}>
          <Text>{t(`shell.screens.${homeScreen.key}`)}</Text>
        </Field>
      )}
    </>
  );
}
