import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { OrderLine } from '@/services/api/generated';

import { Figures } from './Figures';
import { FigureCell, type TableHeading } from './lineTable';
import { useHasTableLayout } from './useHasTableLayout';

const QUANTITY_COLUMN = { width: 84 };

const quantityFields = [
  ['ordered', 'qtyOrdered'],
  ['received', 'qtyReceived'],
  ['outstanding', 'qtyOutstanding'],
] as const;

export function useQuantityHeadings(): TableHeading[] {
  const { t } = useTranslation();
  return quantityFields.map(([name]) => [t(`orders.totals.${name}`), QUANTITY_COLUMN]);
}

/** Ordered, received and outstanding stock units: three cells of a table, or labelled figures. */
export function LineQuantities({ line }: { line: OrderLine }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isTable = useHasTableLayout();
  const figures = quantityFields.map(([name, field]) => ({
    label: t(`orders.totals.${name}`),
    value: formatNumber(line[field]),
  }));

  if (!isTable) return <Figures figures={figures} isSpread variant="bodyStrong" />;
  return figures.map((figure) => (
    <FigureCell key={figure.label} column={QUANTITY_COLUMN} {...figure} />
  ));
}
