import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CategoryTile } from '@/components/catalog/CategoryTile';
import { formatLevelName } from '@/components/inventory/stockLevelText';
import { StockBadge } from '@/components/inventory/StockStatus';
import { Column, Icon, Row, Text, Touchable, useLayout } from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { Alert } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

interface AlertHeadingProps {
  alert: Alert;
  onOpen: (stockId: string) => void;
}

/** Names the low item, and opens its stock detail when Inventory is granted. */
export function AlertHeading({
  alert: { stockLevel: level, raisedAt },
  onOpen,
}: AlertHeadingProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { isSmallPhone, hasLargeText } = useLayout();
  const isInventoryGranted = useIsGranted('inventory');
  const name = formatLevelName(level);

  const content = (
    <Row gap="md">
      {!isSmallPhone && !hasLargeText && <CategoryTile categoryId={level.categoryId} />}
      <Column gap="none" flex={1}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary" color="muted">
          {joinDetails(level.locationName, formatTimestamp(raisedAt))}
        </Text>
      </Column>
      <Row gap="xs">
        <StockBadge level={level} />
        {isInventoryGranted && <Icon name="chevron-forward" size={16} color="secondary" />}
      </Row>
    </Row>
  );

  if (!isInventoryGranted) return content;
  return (
    <Touchable
      aria-label={t('alerts.openLabel', { name, location: level.locationName })}
      onPress={() => onOpen(level.id)}
      style={styles.link}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { margin: -spacing.sm, padding: spacing.sm, borderRadius: radius.control },
});
