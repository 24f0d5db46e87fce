import { useEffect, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { SubmitErrorBanner } from '@/components/editing/SubmitErrorBanner';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Banner, Button, ConfirmDialog, FormSwitchRow, Row, useLayout } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { GrantOptions, TeamMember } from '@/services/api/generated';

import { roleTones } from './appearances';
import { DetailPanel, FOOTER_BUTTON_STYLE } from './DetailPanel';
import { GrantFields, InvalidFieldsNotice } from './GrantFields';
import { getGrantValues } from './grantValues';
import { useMemberForm } from './useMemberForm';
import type { TeamSelection } from './useTeamSelection';

interface MemberEditorProps {
  member: TeamMember;
  options: GrantOptions;
  selection: TeamSelection;
}

export function MemberEditor({ member, options, selection }: MemberEditorProps) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const isOnline = useIsOnline();
  const { isExpanded } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const { setEditedId, discardAndClose } = selection;
  const name = member.displayName;
  const {
    form,
    isDirty,
    isActive,
    hasConflict,
    loadLatest,
    submitForm,
    submitError,
    isSubmitting,
  } = useMemberForm(member, ({ active }) => {
    if (!isExpanded) discardAndClose();
    announceSuccess(
      t(active ? 'users.member.savedToast' : 'users.member.deactivatedToast', { name }),
    );
  });

  useEffect(() => {
    if (!isDirty) return;
    setEditedId(member.id);
    return () => setEditedId(undefined);
  }, [isDirty, member.id, setEditedId]);

  const scrollRef = useRef<ScrollView>(null);
  const { errors, submitCount } = form.formState;
  const hasHomeScreenError = errors.homeScreen !== undefined;
  // Home screen is the last field, so its error would appear below the visible area.
  useEffect(() => {
    if (hasHomeScreenError) scrollRef.current?.scrollToEnd();
  }, [hasHomeScreenError, submitCount]);

  async function requestSave() {
    const isDeactivating = member.active && !isActive;
    if (isDeactivating && (await form.trigger())) setIsConfirming(true);
    else submitForm();
  }

  const footer = (
    <>
      <OfflineNotice />
      <InvalidFieldsNotice />
      {isOnline && <SubmitErrorBanner error={submitError} onRetry={requestSave} />}
      {hasConflict && (
        <Banner
          tone="warning"
          message={t('users.member.conflict')}
          action={{ label: t('users.member.loadLatest'), onPress: loadLatest }}
        />
      )}
      <Row wrap>
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          disabled={isSubmitting}
          onPress={discardAndClose}
          style={FOOTER_BUTTON_STYLE}
        />
        <Button
          label={t('common.actions.saveChanges')}
          isLoading={isSubmitting}
          disabled={!isOnline || !isDirty || hasConflict}
          onPress={requestSave}
          style={FOOTER_BUTTON_STYLE}
        />
      </Row>
    </>
  );

  return (
    <FormProvider {...form}>
      <DetailPanel
        title={name}
        subtitle={member.email}
        tone={roleTones[member.role]}
        footer={footer}
        scrollRef={scrollRef}
      >
        <FormSwitchRow
          control={form.control}
          name="active"
          label={t('users.fields.active')}
          description={t(
            isActive ? 'users.member.activeDescription' : 'users.member.inactiveDescription',
          )}
        />
        <GrantFields options={options} heldGrants={getGrantValues(member)} />
      </DetailPanel>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('users.member.deactivate.title', { name })}
          message={t('users.member.deactivate.message')}
          confirmLabel={t('users.member.deactivate.confirm')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            submitForm();
          }}
        />
      )}
    </FormProvider>
  );
}
