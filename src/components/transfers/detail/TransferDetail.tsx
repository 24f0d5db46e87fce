import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  QueryState,
  Row,
  ScrollPane,
  Skeleton,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTransfer } from '@/hooks/useTransfers';
import type { Transfer } from '@/services/api/generated';

import { NextStepButtons } from '../steps/NextStepButtons';
import type { OpenStep } from '../steps/StepOverlay';
import { TransferBadge } from '../TransferBadge';
import { RoutePanel } from './RoutePanel';
import { StatusNotice } from './StatusNotice';
import { TransferLinesCard } from './TransferLinesCard';
import { TransferSteps } from './TransferSteps';

interface TransferDetailProps {
  transferId: string;
  onOpenStep: (step: OpenStep) => void;
}

export function TransferDetail({ transferId, onOpenStep }: TransferDetailProps) {
  const { t } = useTranslation();
  const query = useTransfer(transferId);
  const isOnline = useIsOnline();

  return (
    <QueryState query={query} skeleton={<DetailSkeleton />}>
      {(transfer) => (
        <ScrollPane onRefresh={query.refetch}>
          <Card>
            <Summary transfer={transfer} />
            {!isOnline && transfer.allowedActions.length > 0 && (
              <Banner tone="info" icon="cloud-offline-outline" message={t('transfers.offline')} />
            )}
            <NextStepButtons transfer={transfer} onOpenStep={onOpenStep} />
          </Card>
          <TransferLinesCard transfer={transfer} />
          <TransferSteps transfer={transfer} />
          {transfer.allowedActions.includes('cancel') && (
            <Button
              variant="dangerOutline"
              label={t('transfers.actions.cancel')}
              disabled={!isOnline}
              onPress={() => onOpenStep({ action: 'cancel', transfer })}
            />
          )}
        </ScrollPane>
      )}
    </QueryState>
  );
}

function Summary({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="heading" role="heading">
          {transfer.refNo}
        </Text>
        <TransferBadge status={transfer.status} />
      </Row>
      <RoutePanel transfer={transfer} />
      {transfer.note ? (
        <Text color="muted">{t('transfers.detail.note', { note: transfer.note })}</Text>
      ) : null}
      <StatusNotice transfer={transfer} />
    </>
  );
}

function DetailSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="45%" height={20} />
        <Row justify="space-between">
          <Skeleton width="46%" height={68} />
          <Skeleton width="46%" height={68} />
        </Row>
        <Skeleton height={48} />
      </Card>
      <SkeletonRows rowCount={3} />
    </>
  );
}
