import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, type IconName } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PurchaseOrderHeader } from '@/services/api/generated';

import { orderActionIcons } from '../orderActionIcons';
import { getOrderHref, getOrderStepHref } from '../orderRoutes';

interface RowAction {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress: () => void;
}

interface NextActionButtonProps {
  order: PurchaseOrderHeader;
  onSend: () => void;
}

/** Opens the order's next action. A row does not show the lines, so it commits nothing itself. */
export function NextActionButton({ order, onSend }: NextActionButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, refNo, nextAction } = order;

  function getRowAction(): RowAction {
    if (nextAction !== 'send' && nextAction !== 'receive' && nextAction !== 'reconcile') {
      return {
        label: t('orders.list.review'),
        icon: 'reader-outline',
        disabled: false,
        onPress: () => router.push(getOrderHref(id)),
      };
    }
    return {
      label: t(`orders.actions.${nextAction}`),
      icon: orderActionIcons[nextAction],
      disabled: !isOnline,
      onPress: nextAction === 'send' ? onSend : () => router.push(getOrderStepHref(id, nextAction)),
    };
  }

  const action = getRowAction();
  return (
    <Button
      {...action}
      isCompact
      variant={nextAction === 'receive' ? 'primary' : 'secondary'}
      accessibilityLabel={t('orders.list.rowAction', { action: action.label, refNo })}
    />
  );
}
