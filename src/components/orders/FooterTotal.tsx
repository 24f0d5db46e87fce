import type Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Row, Text, useLayout } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

import { Figures } from './Figures';

/** A running total: one line on a phone, where the footer competes with the keyboard for height. */
export function FooterTotal({ label, amount }: { label: string; amount: Big }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const value = useFormatters().formatMoney(amount.toFixed());

  if (!isCompact) return <Figures variant="heading" figures={[{ label, value }]} />;
  return (
    <Row
      accessible
      role="group"
      aria-label={t('common.field.labelWithValue', { label, value })}
      wrap
      justify="space-between"
    >
      <Text color="muted">{label}</Text>
      <Text variant="figure">{value}</Text>
    </Row>
  );
}
