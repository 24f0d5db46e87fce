import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useMember } from '@/context/SessionContext';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { CURRENCIES } from '@/utils/currencies';

export function OrganizationCard() {
  const { t } = useTranslation();
  const { name, currency, timeZone } = useMember().organization;
  const { locations } = useSelectedLocation();
  const canEditLocations = useIsAllowed('createLocation');
  const currencyName = CURRENCIES.find(({ code }) => code === currency)?.name;
  return (
    <Card variant="rows" title={name}>
      <ListRow
        title={t(canEditLocations ? 'locations.title' : 'settings.assignedLocations')}
        subtitle={locations.map((location) => location.name).join(', ')}
        leading={<IconTile icon="business-outline" tone="blue" />}
        hasChevron={canEditLocations}
        onPress={canEditLocations ? () => router.push('/settings/locations') : undefined}
      />
      <ListRow
        title={t('settings.currency')}
        subtitle={currencyName ? `${currencyName} (${currency})` : currency}
        leading={<IconTile icon="cash-outline" tone="green" />}
      />
      <ListRow
        title={t('settings.timeZone')}
        subtitle={timeZone.replaceAll('_', ' ')}
        leading={<IconTile icon="globe-outline" tone="indigo" />}
      />
    </Card>
  );
}
