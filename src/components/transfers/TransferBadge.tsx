import { useTranslation } from 'react-i18next';

import { StatusBadge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { TransferStatus } from '@/services/api/generated';

const statusTones: Record<TransferStatus, Tone> = {
  requested: 'blue',
  approved: 'indigo',
  in_transit: 'amber',
  completed: 'green',
  rejected: 'red',
  cancelled: 'gray',
};

export function TransferBadge({ status }: { status: TransferStatus }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`transfers.statuses.${status}`)} tone={statusTones[status]} />;
}
