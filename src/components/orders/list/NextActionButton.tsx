import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PurchaseOrderHeader } from '@/services/api/generated';

import { useOrderActions } from '../useOrderActions';

interface NextActionButtonProps {
  order: PurchaseOrderHeader;
  /** Sending is the only next action that needs a sheet. */
  onSend: () => void;
}

export function NextActionButton({ order, onSend }: NextActionButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = useOrderActions(order, onSend).find(({ name }) => name === order.nextAction);

  if (!action) return null;
  return (
    <Button
      isCompact
      icon={action.icon}
      label={action.label}
      accessibilityLabel={t('orders.list.rowAction', { action: action.label, refNo: order.refNo })}
      isLoading={action.isLoading}
      disabled={!isOnline}
      onPress={action.onPress}
    />
  );
}
