import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArchivableList } from '@/components/editing/ArchivableList';
import { HeaderAction } from '@/components/editing/HeaderAction';
import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { FailureState, goBack, Page, QueryState, ScrollPage } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useLocations } from '@/hooks/useLocations';
import type { Location } from '@/services/api/generated';

import { LocationRow } from './LocationRow';
import { LocationSheet } from './LocationSheet';

export function LocationsPage() {
  const { t } = useTranslation();
  const isAllowed = useIsAllowed('createLocation');
  const query = useLocations({ includeArchived: true });
  const [sheet, setSheet] = useState<{ location?: Location }>();
  const header = { title: t('locations.title'), onBack: () => goBack('/settings') };

  if (!isAllowed) {
    return (
      <Page {...header}>
        <FailureState failure="forbidden" />
      </Page>
    );
  }
  return (
    <ScrollPage
      {...header}
      isNarrow
      subtitle={t('locations.subtitle')}
      actions={<HeaderAction icon="add" label={t('locations.new')} onPress={() => setSheet({})} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice />
      <QueryState query={query}>
        {(locations) => (
          <ArchivableList
            items={locations}
            renderItem={(location) => (
              <LocationRow location={location} onEdit={() => setSheet({ location })} />
            )}
          />
        )}
      </QueryState>
      {sheet && <LocationSheet location={sheet.location} onClose={() => setSheet(undefined)} />}
    </ScrollPage>
  );
}
