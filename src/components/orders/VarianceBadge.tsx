import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ui';

export function VarianceBadge({ variance }: { variance: number }) {
  const { t } = useTranslation();
  const count = Math.abs(variance);
  if (variance < 0) return <StatusBadge tone="red" label={t('orders.variance.short', { count })} />;
  if (variance > 0)
    return <StatusBadge tone="amber" label={t('orders.variance.over', { count })} />;
  return <StatusBadge tone="green" label={t('orders.variance.none')} />;
}
