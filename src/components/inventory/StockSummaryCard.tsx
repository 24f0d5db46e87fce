import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Column, Row, StatTile, Text, useLayout } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsSavingStock } from '@/hooks/useStockMutations';
import type { StockLevel } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import { formatLevelName } from './stockLevelText';
import { StockBadge } from './StockStatus';

interface StockSummaryCardProps {
  level: StockLevel;
  onRecordUse: () => void;
  onAdjust: () => void;
  onEditThreshold: () => void;
}

export function StockSummaryCard({
  level,
  onRecordUse,
  onAdjust,
  onEditThreshold,
}: StockSummaryCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  const isSaving = useIsSavingStock();
  const canAdjust = useIsAllowed('adjustStock');
  const canEditThreshold = useIsAllowed('setStockThreshold');
  const category = useCategories().data?.find(({ id }) => id === level.categoryId);
  const threshold =
    level.reorderThreshold > 0
      ? formatNumber(level.reorderThreshold)
      : t('inventory.detail.noThreshold');

  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {formatLevelName(level)}
        </Text>
        <Row>
          <Column gap="none" flex={1}>
            <Text variant="secondary" color="muted" weight="medium">
              {level.locationName}
            </Text>
            <Text variant="secondary">{joinDetails(level.sku, level.unit, category?.name)}</Text>
          </Column>
          <StockBadge level={level} isLong />
        </Row>
      </Column>
      <Row wrap align="stretch">
        <StatTile label={t('inventory.detail.onHand')} value={formatNumber(level.onHand)} />
        <StatTile label={t('inventory.detail.threshold')} value={threshold} />
        <StatTile label={t('inventory.detail.value')} value={formatMoney(level.value)} />
      </Row>
      {!isOnline && (
        <Banner tone="info" icon="cloud-offline-outline" message={t('inventory.offline')} />
      )}
      <Row wrap>
        {canAdjust && (
          <>
            {/* `isLoading` would disable the button and drop the next tap. */}
            <Button
              icon={isSaving ? 'hourglass-outline' : 'remove-circle-outline'}
              label={t('inventory.useOne.label')}
              disabled={!isOnline || level.onHand === 0}
              onPress={onRecordUse}
              style={isCompact ? styles.fullWidthButton : styles.button}
            />
            <Button
              variant="secondary"
              label={t('inventory.detail.adjust')}
              disabled={!isOnline}
              onPress={onAdjust}
              style={styles.button}
            />
          </>
        )}
        {canEditThreshold && (
          <Button
            variant="secondary"
            label={t('inventory.detail.editThreshold')}
            disabled={!isOnline}
            onPress={onEditThreshold}
            style={styles.button}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  fullWidthButton: { width: '100%', minHeight: 56 },
});
