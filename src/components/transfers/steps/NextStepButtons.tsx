import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button, type IconName, Row, showToast } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  approveTransfer,
  type TransferAction,
  type TransferHeader,
} from '@/services/api/generated';

import type { OpenStep } from './StepOverlay';
import { useTransferStep } from './useTransferStep';

const STEP_ACTIONS = ['reject', 'approve', 'dispatch', 'confirm'] as const;

const icons: Partial<Record<TransferAction, IconName>> = {
  dispatch: 'car-outline',
  confirm: 'checkmark-done-outline',
};

interface NextStepButtonsProps {
  transfer: TransferHeader;
  onOpenStep: (step: OpenStep) => void;
  style?: StyleProp<ViewStyle>;
}

/** The allowed actions other than Cancel. Approve is sent at once; the others open a form. */
export function NextStepButtons({ transfer, onOpenStep, style }: NextStepButtonsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, version, refNo } = transfer;
  const approval = useTransferStep({
    transfer,
    action: 'approve',
    sendRequest: () => approveTransfer({ path: { id }, body: { version } }),
  });
  const actions = STEP_ACTIONS.filter((action) => transfer.allowedActions.includes(action));

  async function startAction(action: TransferAction) {
    if (action !== 'approve') return onOpenStep({ action, transfer });
    const error = await approval.submitStep();
    if (error) showToast({ tone: 'error', message: error.message });
  }

  if (actions.length === 0) return null;
  return (
    <Row wrap style={style}>
      {actions.map((action) => {
        const label = t(`transfers.actions.${action}`);
        const isLoading = action === 'approve' && approval.isSubmitting;
        return (
          <Button
            key={action}
            variant={action === 'reject' ? 'secondary' : 'primary'}
            icon={icons[action]}
            label={label}
            accessibilityLabel={t('transfers.card.actionLabel', { action: label, refNo })}
            isLoading={isLoading}
            disabled={!isOnline || (approval.isSubmitting && !isLoading)}
            onPress={() => void startAction(action)}
            style={styles.button}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
