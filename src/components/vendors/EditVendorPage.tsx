import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FailureState, goBack, QueryState, ScrollPage } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useVendor } from '@/hooks/useVendors';

import { VendorForm } from './VendorForm';

export function EditVendorPage() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isAllowed = useIsAllowed('updateVendor');
  const query = useVendor(id);
  const header = { title: t('vendors.actions.edit'), onBack: () => goBack('/vendors') };

  if (isAllowed && query.data) return <VendorForm key={id} {...header} vendor={query.data} />;
  return (
    <ScrollPage isNarrow {...header}>
      {isAllowed ? (
        <QueryState query={query}>{() => null}</QueryState>
      ) : (
        <FailureState failure="forbidden" />
      )}
    </ScrollPage>
  );
}
