import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FailureState, goBack, Page } from '@/components/ui';

import { StockDetail } from './StockDetail';
import { useRecordUse } from './useRecordUse';

const openDetail = (stockId: string) => router.setParams({ stockId });

/** A stock detail that Catalog pushes over a product, so that Back returns to the product. */
export function StockDetailPage() {
  const { t } = useTranslation();
  const { stockId } = useLocalSearchParams<{ stockId?: string }>();
  const recordUse = useRecordUse();
  return (
    <Page title={t('inventory.detail.title')} onBack={() => goBack('/catalog')}>
      {stockId ? (
        <StockDetail key={stockId} stockId={stockId} onOpen={openDetail} onRecordUse={recordUse} />
      ) : (
        <FailureState failure="notFound" />
      )}
    </Page>
  );
}
