import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormTextField, Sheet } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ApiError } from '@/services/api/ApiError';
import { zRejectInput } from '@/services/api/generated/zod.gen';

const rejectFormSchema = zRejectInput.pick({ reason: true });

interface RejectSheetProps<Result> {
  refNo: string;
  subtitle?: string;
  /** The caller adds the document's id and `version`. */
  mutation: UseMutationResult<Result, ApiError, { reason: string }>;
  /** Called on dismissal and after the rejection. */
  onClose: () => void;
}

export function RejectSheet<Result>({
  refNo,
  subtitle,
  mutation,
  onClose,
}: RejectSheetProps<Result>) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const form = useForm({ resolver: zodResolver(rejectFormSchema), defaultValues: { reason: '' } });
  const submission = useFormSubmit(form, mutation, () => {
    onClose();
    announceSuccess(t('documents.reject.toast', { refNo }));
  });

  return (
    <Sheet
      title={t('documents.reject.title', { refNo })}
      subtitle={subtitle}
      isDirty={form.formState.isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={<SubmitBar {...submission} label={t('documents.reject.confirm', { refNo })} />}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('documents.reject.reason')}
        hint={t('documents.reject.hint')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
