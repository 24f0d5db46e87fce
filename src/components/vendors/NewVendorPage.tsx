import { useTranslation } from 'react-i18next';

import { FailureState, goBack, Page } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';

import { VendorForm } from './VendorForm';

export function NewVendorPage() {
  const { t } = useTranslation();
  const isAllowed = useIsAllowed('createVendor');
  const header = { title: t('vendors.actions.new'), onBack: () => goBack('/vendors') };

  if (isAllowed) return <VendorForm {...header} />;
  return (
    <Page {...header}>
      <FailureState failure="forbidden" />
    </Page>
  );
}
