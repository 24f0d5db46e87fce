import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { Transfer } from '@/services/api/generated';

import { countLostUnits } from '../transferQuantities';

/** Says whom an open transfer waits for, or what a completed one lost. */
export function StatusNotice({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const { status, fromLocationName, toLocationName } = transfer;
  const lostCount = countLostUnits(transfer);

  switch (status) {
    case 'cancelled':
    case 'rejected':
      return null;
    case 'completed':
      return lostCount > 0 ? (
        <Banner tone="warning" message={t('transfers.detail.loss', { count: lostCount })} />
      ) : null;
    default:
      return transfer.nextAction ? null : (
        <Banner
          tone="info"
          icon="time-outline"
          message={t(`transfers.detail.waiting.${status}`, { fromLocationName, toLocationName })}
        />
      );
  }
}
