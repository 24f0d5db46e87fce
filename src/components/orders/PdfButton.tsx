import { useTranslation } from 'react-i18next';

import { Button, showToast } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOpenOrderPdf } from '@/hooks/useOrderMutations';
import { getErrorMessage } from '@/services/api/ApiError';

export function PdfButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useOpenOrderPdf(orderId);
  return (
    <Button
      variant="headerTonal"
      isCompact
      icon="document-text-outline"
      label={t('orders.actions.pdf')}
      isLoading={mutation.isPending}
      disabled={!isOnline}
      onPress={() =>
        mutation.mutate(undefined, {
          onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
        })
      }
    />
  );
}
