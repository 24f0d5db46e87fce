import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormTextField, Sheet } from '@/components/ui';
import { useMember } from '@/context/SessionContext';
import { useUpdateProfile } from '@/hooks/useAccountSettings';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zUpdateProfileInput } from '@/services/api/generated/zod.gen';

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const { displayName } = useMember().user;
  const form = useForm({
    resolver: zodResolver(zUpdateProfileInput),
    defaultValues: { displayName },
  });
  const submission = useFormSubmit(form, useUpdateProfile(), () => {
    onClose();
    announceSuccess(t('settings.name.toast'));
  });

  return (
    <Sheet
      title={t('settings.name.title')}
      isDirty={form.formState.isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={<SubmitBar {...submission} label={t('common.actions.saveChanges')} />}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.createAccount.displayName')}
        hint={t('settings.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </Sheet>
  );
}
