import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, FieldError, QuantityStepper, Row, Text } from '@/components/ui';

import { LineNotice, type LineNoticeProps } from './LineNotice';

interface QuantityLineProps {
  name: string;
  caption: string;
  quantity: number;
  onChange: (quantity: number) => void;
  min?: number;
  max?: number;
  notice?: LineNoticeProps;
  /** Replaces `notice`. */
  error?: string;
  /** Follows the stepper. */
  trailing?: ReactNode;
}

/** An item with an editable quantity. The stepper wraps under the name on a narrow window. */
export function QuantityLine({
  name,
  caption,
  quantity,
  notice,
  error,
  trailing,
  ...stepperProps
}: QuantityLineProps) {
  const { t } = useTranslation();
  return (
    <Row wrap role="group" aria-label={name}>
      <Column gap="none" style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="secondary">{caption}</Text>
        {error ? <FieldError message={error} /> : notice && <LineNotice {...notice} />}
      </Column>
      <Row justify="space-between" style={styles.controls}>
        <QuantityStepper
          {...stepperProps}
          size="compact"
          label={t('transfers.line.quantity', { name })}
          value={quantity}
        />
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The texts take the free width of a shared line; once wrapped, the controls fill their own.
  texts: { flexGrow: 1000, flexBasis: 160 },
  controls: { flexGrow: 1 },
});
