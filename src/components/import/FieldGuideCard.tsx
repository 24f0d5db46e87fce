import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text, useLayout } from '@/components/ui';
import type { ImportKind } from '@/services/api/generated';

import { FIELDS_BY_KIND } from './fields';

export function FieldGuideCard({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const cellStyle = [isCompact ? styles.half : styles.quarter, hasLargeText && styles.full];
  return (
    <Card title={t('imports.guide.title')}>
      <Text color="muted">{t(`imports.guide.${kind}`)}</Text>
      <Row wrap gap="md" align="flex-start">
        {FIELDS_BY_KIND[kind].map((field) => (
          <Column key={field} accessible gap="none" style={cellStyle}>
            <Text variant="label">{t(`imports.fields.${field}.label`)}</Text>
            <Text variant="secondary">{t(`imports.fields.${field}.description`)}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  full: { flexBasis: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
  quarter: { flexBasis: '23%' },
});
