import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text, useLayout } from '@/components/ui';

import { IMPORTED_FIELDS } from './fields';

export function FieldGuideCard() {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const cellStyle = [isCompact ? styles.half : styles.quarter, hasLargeText && styles.full];
  return (
    <Card title={t('imports.guide.title')}>
      <Text color="muted">{t('imports.guide.message')}</Text>
      <Row wrap gap="md" align="flex-start">
        {IMPORTED_FIELDS.map((field) => (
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
  quarter: { flexGrow: 1, flexBasis: '21%' },
});
