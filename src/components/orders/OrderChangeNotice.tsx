import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, useLayout } from '@/components/ui';
import type { PurchaseOrder } from '@/services/api/generated';
import { describeLatestChange } from '@/utils/orderChange';

import { footerButtonStyle } from './FormFooter';
import { getOrderHref } from './orderRoutes';

interface OrderChangeNoticeProps extends PropsWithChildren {
  newerOrder: PurchaseOrder;
  step: 'edit' | 'receive' | 'reconcile';
  onReload: () => void;
}

/** Replaces a form's buttons after someone else changed the order. `children` are other ways on. */
export function OrderChangeNotice({
  newerOrder,
  step,
  onReload,
  children,
}: OrderChangeNoticeProps) {
  const { t } = useTranslation();
  const buttonStyle = useLayout().isCompact && footerButtonStyle;
  const canContinue = newerOrder.allowedActions.includes(step);
  return (
    <>
      <Banner
        tone="warning"
        title={describeLatestChange(newerOrder)}
        message={
          canContinue
            ? t(`orders.conflict.${step}`)
            : t(`orders.unavailable.${step}`, { refNo: newerOrder.refNo })
        }
      />
      <Row wrap justify="flex-end">
        {canContinue && children}
        {canContinue ? (
          <Button label={t('orders.conflict.reload')} onPress={onReload} style={buttonStyle} />
        ) : (
          <Button
            label={t('orders.actions.open')}
            onPress={() => router.dismissTo(getOrderHref(newerOrder.id))}
            style={buttonStyle}
          />
        )}
      </Row>
    </>
  );
}
