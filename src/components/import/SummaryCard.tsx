import { useTranslation } from 'react-i18next';

import { Card, Row, StatTile, Text } from '@/components/ui';
import type { ImportSummary } from '@/services/api/generated';
import { formatNumber } from '@/utils/number';

export function SummaryCard({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap align="stretch">
        <StatTile label={t('imports.summary.created')} value={formatNumber(summary.createdCount)} />
        <StatTile label={t('imports.summary.updated')} value={formatNumber(summary.updatedCount)} />
        <StatTile
          label={t('imports.summary.unchanged')}
          value={formatNumber(summary.unchangedCount)}
        />
      </Row>
      {summary.newVendorCount ? (
        <Text color="muted">
          {t('imports.summary.newVendorCount', { count: summary.newVendorCount })}
        </Text>
      ) : null}
    </Card>
  );
}
