import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, SkeletonRows, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useStockMovements } from '@/hooks/useStock';

import { MovementRow } from './MovementRow';

export function HistoryCard({ stockId }: { stockId: string }) {
  const { t } = useTranslation();
  const { query, items: movements, loadNextPage } = useStockMovements(stockId);
  const title = t('inventory.history.title');

  if (query.isLoading) return <SkeletonRows rowCount={3} />;

  const retry = query.isFetchNextPageError ? loadNextPage : () => void query.refetch();
  const failureBanner = query.isError && (
    <Banner
      tone="warning"
      message={t('inventory.history.failed')}
      action={{ label: t('common.actions.retry'), onPress: retry }}
    />
  );

  if (movements.length === 0) {
    return (
      <Card title={title}>
        {failureBanner || (
          <Text color="secondary">
            {t(query.isPending ? 'inventory.history.offline' : 'inventory.history.empty')}
          </Text>
        )}
      </Card>
    );
  }

  return (
    <Card variant="rows" title={title}>
      {movements.map((movement) => (
        <MovementRow key={movement.id} movement={movement} />
      ))}
      {(query.isError || query.hasNextPage) && (
        <View style={styles.footer}>
          {failureBanner || (
            <Button
              variant="text"
              label={t('inventory.history.showMore')}
              isLoading={query.isFetching}
              disabled={query.isPaused}
              onPress={loadNextPage}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.sm } });
