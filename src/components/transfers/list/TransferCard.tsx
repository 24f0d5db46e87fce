import { useTranslation } from 'react-i18next';

import { Card, createStylesHook, Icon, Row, Text, Touchable } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { TransferHeader } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import { NextStepButtons } from '../steps/NextStepButtons';
import type { OpenStep } from '../steps/StepOverlay';
import { TransferBadge } from '../TransferBadge';
import { countLostUnits } from '../transferQuantities';

function useSummary(transfer: TransferHeader): string {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { totalSent, totalReceived } = transfer;
  const lostCount = countLostUnits(transfer);
  const time = formatTimestamp(transfer.updatedAt);
  const contents =
    transfer.lineCount === 1
      ? t('transfers.card.oneItem', { quantity: totalSent, name: transfer.firstItemName })
      : t('transfers.card.itemCount', { count: transfer.lineCount });

  if (lostCount > 0) {
    return joinDetails(
      t('transfers.card.arrived', { received: totalReceived, sent: totalSent }),
      t('transfers.card.lost', { count: lostCount }),
      time,
    );
  }
  if (transfer.status === 'in_transit') {
    return joinDetails(contents, t('transfers.card.dispatched', { time }));
  }
  return joinDetails(
    contents,
    transfer.status === 'requested' ? transfer.requestedByName : undefined,
    time,
  );
}

function LocationName({ name, tone }: { name: string; tone: Tone }) {
  const styles = useStyles();
  return (
    <Row style={styles.shrinking}>
      <Icon name="business" size={16} color={tone} />
      <Text style={styles.shrinking}>{name}</Text>
    </Row>
  );
}

interface TransferCardProps {
  transfer: TransferHeader;
  isSelected: boolean;
  onOpen: (transferId: string) => void;
  onOpenStep: (step: OpenStep) => void;
}

export function TransferCard({ transfer, isSelected, onOpen, onOpenStep }: TransferCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary = useSummary(transfer);
  const label = t('transfers.card.label', {
    refNo: transfer.refNo,
    status: t(`transfers.statuses.${transfer.status}`),
    from: transfer.fromLocationName,
    to: transfer.toLocationName,
    summary,
  });

  return (
    <Card variant="plain" style={isSelected && styles.selected}>
      <Touchable
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => onOpen(transfer.id)}
        style={styles.body}
      >
        <Row wrap justify="space-between">
          <Text variant="bodyStrong">{transfer.refNo}</Text>
          <TransferBadge status={transfer.status} />
        </Row>
        <Row wrap style={styles.route}>
          <LocationName name={transfer.fromLocationName} tone="blue" />
          <Row style={styles.shrinking}>
            <Icon name="arrow-forward" size={16} color="secondary" />
            <LocationName name={transfer.toLocationName} tone="green" />
          </Row>
        </Row>
        <Text variant="secondary" color={isSelected ? 'muted' : 'secondary'}>
          {summary}
        </Text>
      </Touchable>
      {/* The open detail shows the selected transfer's buttons. */}
      {!isSelected && (
        <NextStepButtons transfer={transfer} onOpenStep={onOpenStep} style={styles.buttons} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ section }) => ({
  selected: { borderColor: section.accent, backgroundColor: section.tint },
  body: { paddingHorizontal: spacing.lg, paddingVertical: 14, gap: spacing.sm },
  route: { rowGap: spacing.xs },
  shrinking: { flexShrink: 1 },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
