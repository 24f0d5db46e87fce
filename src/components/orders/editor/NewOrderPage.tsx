import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack, Page, QueryState } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useLocations } from '@/hooks/useLocations';
import { useVendorNames } from '@/hooks/useVendorNames';

import { NoVendorsState } from '../NoVendorsState';

import { OrderEditor } from './OrderEditor';

const getOnlyId = (rows: { id: string }[]) => (rows.length === 1 ? rows[0]?.id : undefined);

export function NewOrderPage() {
  const { t } = useTranslation();
  const { vendorId } = useLocalSearchParams<{ vendorId?: string }>();
  const { locationId, locations } = useSelectedLocation();
  const locationsQuery = useLocations();
  const vendorsQuery = useVendorNames();
  const vendors = vendorsQuery.data;

  if (!vendors?.length || !locationsQuery.data) {
    return (
      <Page title={t('orders.editor.newTitle')} onBack={() => goBack('/orders')}>
        <QueryState query={locationsQuery}>
          {() => <QueryState query={vendorsQuery}>{() => <NoVendorsState />}</QueryState>}
        </QueryState>
      </Page>
    );
  }
  return (
    <OrderEditor
      defaultValues={{
        vendorId: vendorId ?? getOnlyId(vendors) ?? '',
        locationId: locationId ?? getOnlyId(locations) ?? '',
        expectedDate: null,
        note: '',
        lines: [],
      }}
    />
  );
}
