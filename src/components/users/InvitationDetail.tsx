import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { SubmitErrorBanner } from '@/components/editing/SubmitErrorBanner';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Banner, Button, ConfirmDialog, Row, Sheet, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useResendInvitation, useRevokeInvitation } from '@/hooks/useTeam';
import type { Invitation } from '@/services/api/generated';

import { invitationTones } from './appearances';
import { DetailPanel, FOOTER_BUTTON_STYLE } from './DetailPanel';
import { GrantSummary } from './GrantSummary';
import { InvitationCode } from './InvitationCode';

interface InvitationDetailProps {
  invitation: Invitation;
  onRevoked: () => void;
}

export function InvitationDetail({ invitation, onRevoked }: InvitationDetailProps) {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useFormatters();
  const { email, status, invitedByName: name, allowedActions } = invitation;
  const hasActions = allowedActions.length > 0;
  return (
    <DetailPanel
      title={email}
      subtitle={t('users.invitation.sentBy', { name, time: formatTimestamp(invitation.sentAt) })}
      tone={invitationTones[status]}
      footer={hasActions && <InvitationActions invitation={invitation} onRevoked={onRevoked} />}
    >
      <Banner
        tone={status === 'pending' ? 'info' : 'warning'}
        icon="time-outline"
        message={t(`users.invitation.notices.${status}`, {
          name,
          date: formatDate(invitation.expiresAt),
        })}
      />
      {!hasActions && (
        <Banner tone="info" icon="lock-closed-outline" message={t('users.invitation.readOnly')} />
      )}
      <GrantSummary grants={invitation} />
    </DetailPanel>
  );
}

function InvitationActions({ invitation, onRevoked }: InvitationDetailProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resendMutation = useResendInvitation(invitation.id);
  const [isRevoking, setIsRevoking] = useState(false);
  const canResend = invitation.allowedActions.includes('resendInvitation');
  const resendCode = () => resendMutation.mutate();

  return (
    <>
      <OfflineNotice />
      {isOnline && (
        <SubmitErrorBanner error={resendMutation.error ?? undefined} onRetry={resendCode} />
      )}
      {isOnline && canResend && <Text variant="secondary">{t('users.invitation.resendHint')}</Text>}
      <Row wrap>
        {invitation.allowedActions.includes('revokeInvitation') && (
          <Button
            variant="dangerOutline"
            label={t('users.invitation.revoke.action')}
            disabled={!isOnline || resendMutation.isPending}
            onPress={() => setIsRevoking(true)}
            style={FOOTER_BUTTON_STYLE}
          />
        )}
        {canResend && (
          <Button
            icon="paper-plane-outline"
            label={t('users.invitation.resend')}
            isLoading={resendMutation.isPending}
            disabled={!isOnline}
            onPress={resendCode}
            style={FOOTER_BUTTON_STYLE}
          />
        )}
      </Row>
      {resendMutation.data && (
        <Sheet
          title={t('users.invitation.resentTitle')}
          onClose={resendMutation.reset}
          footer={<Button label={t('common.actions.done')} onPress={resendMutation.reset} />}
        >
          <InvitationCode invitation={resendMutation.data} />
        </Sheet>
      )}
      {isRevoking && (
        <RevokeDialog
          invitation={invitation}
          onRevoked={onRevoked}
          onCancel={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}

function RevokeDialog({
  invitation: { id, email },
  onRevoked,
  onCancel,
}: InvitationDetailProps & { onCancel: () => void }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const mutation = useRevokeInvitation(id);

  function handleSuccess() {
    onRevoked();
    announceSuccess(t('users.invitation.revoke.toast', { email }));
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t('users.invitation.revoke.title')}
      message={t('users.invitation.revoke.message', { email })}
      confirmLabel={t('users.invitation.revoke.confirm')}
      isLoading={mutation.isPending}
      error={mutation.error?.message}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onCancel}
    />
  );
}
