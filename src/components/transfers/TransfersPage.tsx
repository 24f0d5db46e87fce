import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DocumentListActions } from '@/components/documents/DocumentListActions';
import { Banner, EmptyState, PagedList, SplitPage } from '@/components/ui';
import { useBadges } from '@/hooks/useBadges';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTransferList } from '@/hooks/useTransfers';

import { TransferDetail } from './detail/TransferDetail';
import { TransferCard } from './list/TransferCard';
import { TransferFilterBar } from './list/TransferFilterBar';
import { TransfersEmptyState } from './list/TransfersEmptyState';
import { useTransferFilters } from './list/useTransferFilters';
import { type OpenStep, StepOverlay } from './steps/StepOverlay';

function openDetail(transferId: string) {
  Keyboard.dismiss();
  router.setParams({ transferId });
}

const closeDetail = () => router.setParams({ transferId: undefined });

export function TransfersPage() {
  const { t } = useTranslation();
  const { transferId } = useLocalSearchParams<{ transferId?: string }>();
  const filters = useTransferFilters();
  const list = useTransferList(filters.values);
  const badges = useBadges();
  const canCreate = useIsAllowed('createTransfer');
  const isOnline = useIsOnline();
  const [openStep, setOpenStep] = useState<OpenStep>();

  return (
    <>
      <SplitPage
        title={t('transfers.title')}
        subtitle={badges && t('transfers.subtitle', { count: badges.transferTaskCount })}
        actions={
          <DocumentListActions
            createLabel={t('transfers.newLabel')}
            canCreate={canCreate}
            onCreate={() => router.push('/transfers/new')}
          />
        }
        list={
          <>
            <TransferFilterBar filters={filters} />
            {!isOnline && !transferId && list.items.some(({ nextAction }) => nextAction) && (
              <Banner tone="info" icon="cloud-offline-outline" message={t('transfers.offline')} />
            )}
            <PagedList
              variant="cards"
              list={list}
              getKey={(transfer) => transfer.id}
              scrollResetKey={JSON.stringify(filters.values)}
              emptyState={<TransfersEmptyState filters={filters} />}
              renderItem={(transfer) => (
                // The key keeps a pending approval from moving to another card in a recycled cell.
                <TransferCard
                  key={transfer.id}
                  transfer={transfer}
                  isSelected={transfer.id === transferId}
                  onOpen={openDetail}
                  onOpenStep={setOpenStep}
                />
              )}
            />
          </>
        }
        detail={
          transferId && (
            <TransferDetail key={transferId} transferId={transferId} onOpenStep={setOpenStep} />
          )
        }
        detailHeader={{ title: t('transfers.detail.title') }}
        placeholder={
          (list.query.isPending || list.items.length > 0) && (
            <EmptyState
              icon="swap-horizontal-outline"
              tone="gray"
              title={t('transfers.placeholder.title')}
              message={t('transfers.placeholder.message')}
            />
          )
        }
        onCloseDetail={closeDetail}
      />
      {openStep && <StepOverlay {...openStep} onClose={() => setOpenStep(undefined)} />}
    </>
  );
}
