import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, IconButton, QuantityStepper, Row, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { OrderLine } from '@/services/api/generated';

import {
  FigureCell,
  formatLineName,
  LineFrame,
  LinesHeader,
  LineTitle,
  STEPPER_COLUMN,
  TableCell,
} from '../lineTable';
import { useHasTableLayout } from '../useHasTableLayout';
import { usePackText } from '../usePackText';
import { VarianceBadge } from '../VarianceBadge';

import type { ReconcileFormControl } from './reconcileForm';

const COST_COLUMN = { width: 84 };
const ORDERED_COLUMN = { width: 76 };
const RECEIVED_COLUMN = { ...STEPPER_COLUMN, width: 184 };
const VARIANCE_COLUMN = { width: 104 };
const FLAG_COLUMN = { width: sizes.touchTarget };

export function ReconcileLinesHeader({ lineCount }: { lineCount: number }) {
  const { t } = useTranslation();
  return (
    <LinesHeader
      lineCount={lineCount}
      headings={[
        [t('orders.reconcile.unitCost'), COST_COLUMN],
        [t('orders.totals.ordered'), ORDERED_COLUMN],
        [t('orders.totals.received'), RECEIVED_COLUMN],
        [t('orders.variance.title'), VARIANCE_COLUMN],
        ['', FLAG_COLUMN],
      ]}
    />
  );
}

interface ReconcileLineProps {
  control: ReconcileFormControl;
  line: OrderLine;
  index: number;
}

export const ReconcileLine = memo(function ReconcileLine({
  control,
  line,
  index,
}: ReconcileLineProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, formatUnitCost } = useFormatters();
  const { formatConversion } = usePackText();
  const isTable = useHasTableLayout();
  const qtyReceived = useController({
    control,
    name: `lines.${index}.qtyReceived`,
    rules: { deps: `lines.${index}.flagNote` },
  }).field;
  const flagged = useController({ control, name: `lines.${index}.flagged` }).field;

  const name = formatLineName(line);
  const variance = qtyReceived.value - line.qtyOrdered;
  const isCorrected = qtyReceived.value !== line.qtyReceived;

  const title = (
    <LineTitle name={name} sku={line.sku} vendorItemNumber={line.vendorItemNumber}>
      {line.packSize > 1 && (
        <Text variant="secondary" color="muted">
          {formatConversion(line.qtyOrdered, line.packSize, line.unit)}
        </Text>
      )}
    </LineTitle>
  );
  const stepper = (
    <Row>
      <QuantityStepper
        size="compact"
        label={t('orders.reconcile.receivedOf', { name })}
        value={qtyReceived.value}
        onChange={qtyReceived.onChange}
      />
    </Row>
  );
  const flagButton = (
    <IconButton
      icon={flagged.value ? 'flag' : 'flag-outline'}
      color={flagged.value ? 'red' : 'muted'}
      label={t(flagged.value ? 'orders.reconcile.unflag' : 'orders.reconcile.flag', { name })}
      onPress={() => flagged.onChange(!flagged.value)}
    />
  );

  return (
    <LineFrame name={name} isHighlighted={variance !== 0}>
      {isTable ? (
        <Row gap="md">
          {title}
          <FigureCell
            column={COST_COLUMN}
            label={t('orders.reconcile.unitCost')}
            value={formatUnitCost(line.unitCost)}
          />
          <FigureCell
            column={ORDERED_COLUMN}
            label={t('orders.totals.ordered')}
            value={formatNumber(line.qtyOrdered)}
          />
          <TableCell column={RECEIVED_COLUMN}>{stepper}</TableCell>
          <TableCell column={VARIANCE_COLUMN}>
            <VarianceBadge variance={variance} />
          </TableCell>
          {flagButton}
        </Row>
      ) : (
        <>
          <Row align="flex-start">
            {title}
            {flagButton}
          </Row>
          <Column gap="xs">
            <Text variant="secondary" color="muted">
              {t('orders.reconcile.receivedOutOf', {
                quantity: formatQuantity(line.qtyOrdered, line.unit),
              })}
            </Text>
            <Row wrap justify="space-between">
              {stepper}
              <VarianceBadge variance={variance} />
            </Row>
          </Column>
        </>
      )}
      {(flagged.value || isCorrected) && (
        <FormTextField
          control={control}
          name={`lines.${index}.flagNote`}
          label={
            isCorrected
              ? t('orders.reconcile.correctionNote', {
                  from: line.qtyReceived,
                  to: qtyReceived.value,
                })
              : t('orders.reconcile.flagNote')
          }
          aria-label={t('orders.reconcile.noteOf', { name })}
          placeholder={t('orders.reconcile.notePlaceholder')}
          isOptional={!isCorrected}
          returnKeyType="done"
        />
      )}
    </LineFrame>
  );
});
