import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Icon,
  type IconName,
  IconTile,
  Row,
  Text,
  Touchable,
  useLayout,
} from '@/components/ui';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { Dashboard, OrderAction, TransferAction } from '@/services/api/generated';

interface Task {
  title: string;
  icon: IconName;
  tone: Tone;
  href: Href;
}

const actionIcons = {
  submit: 'create-outline',
  approve: 'checkmark-circle-outline',
  send: 'paper-plane-outline',
  receive: 'download-outline',
  reconcile: 'git-compare-outline',
  dispatch: 'car-outline',
  confirm: 'checkmark-done-outline',
} satisfies Partial<Record<OrderAction | TransferAction, IconName>>;

const isTaskAction = (action: string): action is keyof typeof actionIcons => action in actionIcons;

/** Overdue orders, then the server's tasks for this member. */
function useTasks({ orders, transfers }: Dashboard): Task[] {
  const { t } = useTranslation();
  const areOrdersGranted = useIsGranted('purchase_orders');
  const tasks: Task[] = [];

  if (areOrdersGranted && orders.overdueCount > 0) {
    tasks.push({
      title: t('dashboard.tasks.overdue', { count: orders.overdueCount }),
      icon: 'time-outline',
      tone: 'red',
      href: { pathname: '/orders', params: { overdue: 'true' } },
    });
  }
  for (const { action, count, statuses } of orders.tasks) {
    if (!isTaskAction(action)) continue;
    tasks.push({
      title: t('dashboard.tasks.orders', { count, action: t(`dashboard.tasks.actions.${action}`) }),
      icon: actionIcons[action],
      tone: 'amber',
      href: { pathname: '/orders', params: { status: statuses.join(',') } },
    });
  }
  for (const { action, count, status } of transfers.tasks) {
    if (!isTaskAction(action)) continue;
    tasks.push({
      title: t('dashboard.tasks.transfers', {
        count,
        action: t(`dashboard.tasks.actions.${action}`),
      }),
      icon: actionIcons[action],
      tone: 'indigo',
      href: { pathname: '/transfers', params: { status } },
    });
  }
  return tasks;
}

/** Renders nothing when the member has no task. */
export function TasksCard({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const { isCompact, hasLargeText } = useLayout();
  const tasks = useTasks(dashboard);
  const width = isCompact || hasLargeText || tasks.length === 1 ? '100%' : '50%';

  if (tasks.length === 0) return null;
  return (
    <Card variant="plain" title={t('dashboard.tasks.title')}>
      <Row wrap gap="none" align="stretch" style={styles.grid}>
        {tasks.map(({ title, icon, tone, href }) => (
          <Touchable
            key={title}
            aria-label={title}
            onPress={() => router.navigate(href)}
            style={[styles.task, { width }]}
          >
            <IconTile icon={icon} tone={tone} size={32} />
            <Text weight="medium" style={styles.title}>
              {title}
            </Text>
            <Icon name="chevron-forward" size={14} color="secondary" />
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  task: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  title: { flex: 1 },
});
