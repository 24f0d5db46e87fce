import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, ListRow } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useMember } from '@/context/SessionContext';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { CURRENCIES } from '@/utils/currencies';
import { formatTimeZone } from '@/utils/timeZones';

import { OrganizationSheet } from './OrganizationSheet';

export function OrganizationCard() {
  const { t } = useTranslation();
  const { name, currency, timeZone } = useMember().organization;
  const { locations } = useSelectedLocation();
  const canEditLocations = useIsAllowed('createLocation');
  const canEditOrganization = useIsAllowed('updateOrganization');
  const canEditAccounting = useIsAllowed('setAccountingConnection');
  const [isEditing, setIsEditing] = useState(false);
  const currencyName = CURRENCIES.find(({ code }) => code === currency)?.name;
  const editButton = canEditOrganization && (
    <Button
      variant="text"
      label={t('common.actions.edit')}
      accessibilityLabel={t('settings.organization.edit')}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <>
      <Card variant="rows" title={name} action={editButton}>
        <ListRow
          title={t(canEditLocations ? 'locations.title' : 'settings.assignedLocations')}
          subtitle={locations.map((location) => location.name).join(', ')}
          leading={<IconTile icon="business-outline" tone="blue" />}
          hasChevron={canEditLocations}
          onPress={canEditLocations ? () => router.push('/settings/locations') : undefined}
        />
        {canEditAccounting && (
          <ListRow
            hasChevron
            title={t('settings.accounting.title')}
            subtitle={t('settings.accounting.hint')}
            leading={<IconTile icon="book-outline" tone="amber" />}
            onPress={() => router.push('/settings/accounting')}
          />
        )}
        <ListRow
          title={t('settings.currency')}
          subtitle={currencyName ? `${currencyName} (${currency})` : currency}
          leading={<IconTile icon="cash-outline" tone="green" />}
        />
        <ListRow
          title={t('settings.timeZone')}
          subtitle={formatTimeZone(timeZone)}
          leading={<IconTile icon="globe-outline" tone="indigo" />}
          hasChevron={canEditOrganization}
          onPress={canEditOrganization ? () => setIsEditing(true) : undefined}
        />
      </Card>
      {isEditing && <OrganizationSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
