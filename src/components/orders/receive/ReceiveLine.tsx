import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, QuantityStepper, Row, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { OrderLine } from '@/services/api/generated';

import { LineQuantities, useQuantityHeadings } from '../LineQuantities';
import { formatLineName, LineFrame, LinesHeader, LineTitle, TableCell } from '../lineTable';
import { useHasTableLayout } from '../useHasTableLayout';
import { usePackText } from '../usePackText';

import type { ReceiveFormControl } from './receiveForm';

const DELIVERY_COLUMN = { width: 270 };

export function ReceiveLinesHeader({ lineCount }: { lineCount: number }) {
  const { t } = useTranslation();
  const quantityHeadings = useQuantityHeadings();
  return (
    <LinesHeader
      lineCount={lineCount}
      headings={[...quantityHeadings, [t('orders.receive.thisDelivery'), DELIVERY_COLUMN]]}
    />
  );
}

interface ReceiveLineProps {
  control: ReceiveFormControl;
  line: OrderLine;
  index: number;
}

export const ReceiveLine = memo(function ReceiveLine({ control, line, index }: ReceiveLineProps) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { formatConversion } = usePackText();
  const isTable = useHasTableLayout();
  const packCount = useController({ control, name: `lines.${index}.packCount` }).field;
  const looseCount = useController({ control, name: `lines.${index}.looseCount` }).field;
  const [isLooseOpen, setIsLooseOpen] = useState(false);

  const name = formatLineName(line);
  const isPacked = line.packSize > 1;
  const showsLoose = isLooseOpen || looseCount.value > 0;
  const quantity = packCount.value * line.packSize + looseCount.value;
  const remainder = line.qtyOutstanding - quantity;
  const units = formatUnit(2, line.unit);

  const title = (
    <LineTitle name={name} sku={line.sku} vendorItemNumber={line.vendorItemNumber}>
      {isPacked && (
        <Text variant="label" color="muted">
          {formatConversion(quantity, line.packSize, line.unit)}
        </Text>
      )}
      {remainder !== 0 && (
        <Row style={styles.badge}>
          <StatusBadge
            tone={remainder < 0 ? 'red' : 'amber'}
            label={t(remainder < 0 ? 'orders.receive.over' : 'orders.receive.stillToCome', {
              count: Math.abs(remainder),
            })}
          />
        </Row>
      )}
    </LineTitle>
  );
  const inputs = (
    <Column gap="xs" style={styles.inputs}>
      <LabeledStepper
        caption={isPacked ? t('orders.receive.packs', { packSize: line.packSize }) : units}
        label={t(isPacked ? 'orders.lines.packsOf' : 'orders.lines.quantityOf', { name })}
        value={packCount.value}
        onChange={packCount.onChange}
      />
      {isPacked && showsLoose && (
        <LabeledStepper
          caption={t('orders.receive.loose', { units })}
          label={t('orders.receive.looseOf', { name })}
          value={looseCount.value}
          onChange={(value) => {
            setIsLooseOpen(true);
            looseCount.onChange(value);
          }}
        />
      )}
      {isPacked && !showsLoose && (
        <Row justify="flex-end">
          <Button
            variant="text"
            label={t('orders.receive.addLoose', { units })}
            accessibilityLabel={t('orders.receive.addLooseOf', { name })}
            onPress={() => setIsLooseOpen(true)}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <LineFrame name={name} isHighlighted={remainder !== 0}>
      {isTable ? (
        <Row gap="md">
          {title}
          <LineQuantities line={line} />
          <TableCell column={DELIVERY_COLUMN}>{inputs}</TableCell>
        </Row>
      ) : (
        <>
          <Row>{title}</Row>
          <LineQuantities line={line} />
          {inputs}
        </>
      )}
    </LineFrame>
  );
});

interface LabeledStepperProps {
  caption: string;
  label: string;
  value: number;
  onChange: (value: number) => void;
}

function LabeledStepper({ caption, ...stepperProps }: LabeledStepperProps) {
  const isTable = useHasTableLayout();
  return (
    <Row>
      <Text
        variant={isTable ? 'secondary' : 'body'}
        color="muted"
        align={isTable ? 'right' : 'left'}
        style={styles.caption}
      >
        {isTable ? caption : caption.charAt(0).toUpperCase() + caption.slice(1)}
      </Text>
      <QuantityStepper size="compact" {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  inputs: { alignSelf: 'stretch' },
  caption: { flex: 1 },
  badge: { marginTop: 4 },
});
