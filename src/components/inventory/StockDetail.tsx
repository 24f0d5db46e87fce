import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { Card, QueryState, Row, ScrollPane, Skeleton, SkeletonRows } from '@/components/ui';
import { useStockLevel } from '@/hooks/useStock';
import type { StockLevel } from '@/services/api/generated';

import { AdjustSheet } from './AdjustSheet';
import { HistoryCard } from './HistoryCard';
import { IncomingStockCard } from './IncomingStockCard';
import { OtherLocationsCard } from './OtherLocationsCard';
import { StockSummaryCard } from './StockSummaryCard';
import { ThresholdSheet } from './ThresholdSheet';

interface StockDetailProps {
  stockId: string;
  onOpen: (stockId: string) => void;
  onRecordUse: (level: StockLevel) => void;
}

export function StockDetail({ stockId, onOpen, onRecordUse }: StockDetailProps) {
  const queryClient = useQueryClient();
  const query = useStockLevel(stockId);
  const [openSheet, setOpenSheet] = useState<'adjust' | 'threshold'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <QueryState query={query} skeleton={<DetailSkeleton />}>
      {(level) => (
        <>
          <ScrollPane onRefresh={() => queryClient.invalidateQueries({ queryKey: ['stock'] })}>
            <StockSummaryCard
              level={level}
              onRecordUse={() => onRecordUse(level)}
              onAdjust={() => setOpenSheet('adjust')}
              onEditThreshold={() => setOpenSheet('threshold')}
            />
            <IncomingStockCard level={level} />
            <OtherLocationsCard level={level} onOpen={onOpen} />
            <HistoryCard stockId={stockId} />
          </ScrollPane>
          {openSheet === 'adjust' && <AdjustSheet level={level} onClose={closeSheet} />}
          {openSheet === 'threshold' && <ThresholdSheet level={level} onClose={closeSheet} />}
        </>
      )}
    </QueryState>
  );
}

function DetailSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="60%" height={20} />
        <Skeleton width="40%" />
        <Row justify="space-between">
          <Skeleton width="31%" height={68} />
          <Skeleton width="31%" height={68} />
          <Skeleton width="31%" height={68} />
        </Row>
        <Skeleton height={48} />
      </Card>
      <SkeletonRows rowCount={4} />
    </>
  );
}
