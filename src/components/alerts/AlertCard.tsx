import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { formatLevelName } from '@/components/inventory/stockLevelText';
import { StockMeter } from '@/components/inventory/StockStatus';
import { AddToDraftButton } from '@/components/orders/AddToDraftButton';
import {
  Button,
  Card,
  Column,
  createStylesHook,
  Row,
  showToast,
  SwipeRow,
  Text,
  useLayout,
} from '@/components/ui';
import { radius, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useDismissAlert } from '@/hooks/useAlerts';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/ApiError';
import type { Alert } from '@/services/api/generated';

import { AlertHeading } from './AlertHeading';

const MIN_WIDTH_FOR_ONE_LINE = 1100;

interface AlertCardProps {
  alert: Alert;
  /** The stock level whose detail is open beside the list. */
  selectedStockId: string | undefined;
  onOpen: (stockId: string) => void;
}

export function AlertCard({ alert, selectedStockId, onOpen }: AlertCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatQuantity } = useFormatters();
  const { haptics } = useDeviceServices();
  const announceSuccess = useAnnounceSuccess();
  const { hasLargeText } = useLayout();
  const { width } = useWindowDimensions();
  const isOneLine = width >= MIN_WIDTH_FOR_ONE_LINE && !hasLargeText && !selectedStockId;
  const isOnline = useIsOnline();
  const dismissal = useDismissAlert();

  const level = alert.stockLevel;
  const labelValues = { name: formatLevelName(level), location: level.locationName };

  async function dismissAlert() {
    try {
      await dismissal.mutateAsync(alert.id);
      announceSuccess(t('alerts.dismissed'));
    } catch (error) {
      haptics.notifyError();
      showToast({ tone: 'error', message: getErrorMessage(error) });
    }
  }

  return (
    <Card variant="plain">
      <SwipeRow
        itemKey={alert.id}
        disabled={!isOnline || dismissal.isPending}
        action={{
          label: t('alerts.dismiss'),
          icon: 'notifications-off-outline',
          tone: 'gray',
          onPress: () => void dismissAlert(),
        }}
      >
        <View
          style={[
            styles.body,
            isOneLine && styles.oneLineBody,
            level.id === selectedStockId && styles.selected,
          ]}
        >
          <Column flex={isOneLine ? 1 : undefined}>
            <AlertHeading alert={alert} onOpen={onOpen} />
          </Column>
          <Column gap="sm" style={[styles.quantity, isOneLine && styles.oneLineQuantity]}>
            <Row wrap justify="space-between" align="baseline" gap="xs">
              <Text variant="label" style={styles.onHand}>
                {t('alerts.onHand', { quantity: formatQuantity(level.onHand, level.unit) })}
              </Text>
              <Text variant="secondary">
                {t('alerts.threshold', { threshold: level.reorderThreshold })}
              </Text>
            </Row>
            <StockMeter level={level} />
          </Column>
          <Row wrap>
            <Button
              variant="secondary"
              isCompact
              label={t('alerts.dismiss')}
              accessibilityLabel={t('alerts.dismissLabel', labelValues)}
              isLoading={dismissal.isPending}
              disabled={!isOnline}
              onPress={() => void dismissAlert()}
              style={styles.button}
            />
            <AddToDraftButton
              opensDraft
              isCompact
              variant="primary"
              label={t('alerts.createOrder')}
              accessibilityLabel={t('alerts.createOrderLabel', labelValues)}
              variantId={level.variantId}
              locationId={level.locationId}
              style={styles.button}
            />
          </Row>
        </View>
      </SwipeRow>
    </Card>
  );
}

const useStyles = createStylesHook(({ palette, section }) => ({
  body: { padding: spacing.lg, gap: spacing.md, backgroundColor: palette.card },
  selected: { backgroundColor: section.tint },
  oneLineBody: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  quantity: { padding: spacing.md, borderRadius: radius.control, backgroundColor: palette.inset },
  oneLineQuantity: { width: 240 },
  onHand: { flexShrink: 1 },
  button: { flexGrow: 1, minWidth: 108 },
}));
