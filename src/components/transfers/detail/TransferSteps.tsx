import { useTranslation } from 'react-i18next';

import { StepTimeline } from '@/components/documents/StepTimeline';
import type { Transfer } from '@/services/api/generated';

const STEP_ACTIONS = ['requested', 'approved', 'dispatched', 'confirmed'] as const;

export function TransferSteps({ transfer: { status, timeline } }: { transfer: Transfer }) {
  const { t } = useTranslation();
  const findEvent = (action: string) => timeline.find((event) => event.action === action);
  const isEnded = status === 'rejected' || status === 'cancelled';
  const endingEvent = isEnded ? findEvent(status) : undefined;

  return (
    <StepTimeline
      isVertical
      steps={STEP_ACTIONS.map((action) => ({
        label: t(`transfers.events.${action}`),
        event: findEvent(action),
      }))}
      ending={endingEvent && { label: t(`transfers.statuses.${status}`), event: endingEvent }}
    />
  );
}
