import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/activity/ActivityRow';
import { Button, Card, Text } from '@/components/ui';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { ActivityEntry } from '@/services/api/generated';

export function RecentActivityCard({ entries }: { entries: ActivityEntry[] }) {
  const { t } = useTranslation();
  const isActivityGranted = useIsGranted('activity');
  const title = t('dashboard.activity.title');

  if (entries.length === 0) {
    return (
      <Card title={title}>
        <Text color="secondary">{t('dashboard.activity.empty')}</Text>
      </Card>
    );
  }
  return (
    <Card
      variant="rows"
      title={title}
      action={
        isActivityGranted && (
          <Button
            variant="text"
            label={t('common.actions.seeAll')}
            onPress={() => router.navigate('/activity')}
          />
        )
      }
    >
      {entries.map((entry) => (
        <ActivityRow key={entry.id} entry={entry} isBrief />
      ))}
    </Card>
  );
}
