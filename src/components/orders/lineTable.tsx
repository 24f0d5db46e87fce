import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, createStylesHook, Row, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { OrderLine } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';

import { useHasTableLayout } from './useHasTableLayout';

export interface TableColumn {
  width: number;
  isCentered?: boolean;
}

export const STEPPER_COLUMN: TableColumn = { width: 164, isCentered: true };

export const formatLineName = (line: OrderLine) =>
  formatItemName(line.productName, line.variantName);

export function TableCell({ column, children }: PropsWithChildren<{ column: TableColumn }>) {
  return (
    <View style={{ width: column.width, alignItems: column.isCentered ? 'center' : 'flex-end' }}>
      {children}
    </View>
  );
}

interface FigureCellProps {
  column: TableColumn;
  label: string;
  value: string;
}

/** A number that a screen reader announces together with its column's name. */
export function FigureCell({ column, label, value }: FigureCellProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.field.labelWithValue', { label, value })}
      style={{ width: column.width }}
    >
      <Text isTabular align="right">
        {value}
      </Text>
    </View>
  );
}

export type TableHeading = [label: string, column: TableColumn];

interface LinesHeaderProps {
  lineCount: number;
  /** The columns after the item's name. */
  headings: TableHeading[];
  /** Shown beside the title where there are no columns. */
  action?: ReactNode;
}

export function LinesHeader({ lineCount, headings, action }: LinesHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('orders.itemCount', { count: lineCount });

  if (!useHasTableLayout()) {
    return (
      <Row justify="space-between" style={styles.title}>
        <Text variant="cardTitle" role="heading" style={styles.fill}>
          {title}
        </Text>
        {action}
      </Row>
    );
  }
  return (
    <Row gap="md" style={styles.headings}>
      <Text variant="label" color="muted" style={styles.fill}>
        {title}
      </Text>
      {headings.map(([label, column]) => (
        <TableCell key={label} column={column}>
          <Text variant="label" color="muted">
            {label}
          </Text>
        </TableCell>
      ))}
    </Row>
  );
}

interface LineFrameProps extends PropsWithChildren {
  name: string;
  isHighlighted?: boolean;
}

export function LineFrame({ name, isHighlighted = false, children }: LineFrameProps) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={[styles.line, isHighlighted && styles.highlighted]}>
      {children}
    </View>
  );
}

interface LineTitleProps extends PropsWithChildren {
  name: string;
  sku: string;
  vendorItemNumber: string;
}

export function LineTitle({ name, sku, vendorItemNumber, children }: LineTitleProps) {
  const { t } = useTranslation();
  return (
    <Column gap="none" flex={1}>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="secondary" color="muted">
        {vendorItemNumber ? t('orders.lines.skuWithItemNumber', { sku, vendorItemNumber }) : sku}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(({ palette, tones }) => ({
  fill: { flex: 1 },
  title: { minHeight: sizes.control, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  headings: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: palette.inset,
  },
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  highlighted: { backgroundColor: tones.amber.tint },
}));
