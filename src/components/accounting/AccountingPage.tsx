import { useTranslation } from 'react-i18next';

import { goBack, Page, QueryState } from '@/components/ui';
import { useAccountingConnection } from '@/hooks/useAccounting';

import { ConnectionForm } from './ConnectionForm';

export function AccountingPage() {
  const { t } = useTranslation();
  const query = useAccountingConnection();
  const header = {
    title: t('accounting.title'),
    subtitle: t('accounting.subtitle'),
    onBack: () => goBack('/settings'),
  };

  if (query.data) return <ConnectionForm header={header} connection={query.data} />;
  return (
    <Page {...header}>
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
