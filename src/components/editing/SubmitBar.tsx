import { Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ApiError } from '@/services/api/ApiError';

import { OfflineNotice } from './OfflineNotice';
import { SubmitErrorBanner } from './SubmitErrorBanner';

interface SubmitBarProps {
  label: string;
  submitForm: () => void;
  submitError: ApiError | undefined;
  isSubmitting: boolean;
}

/** A form's primary button, under the reason that it is disabled or that the last attempt failed. */
export function SubmitBar({ label, submitForm, submitError, isSubmitting }: SubmitBarProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <OfflineNotice />
      {isOnline && <SubmitErrorBanner error={submitError} onRetry={submitForm} />}
      <Button label={label} isLoading={isSubmitting} disabled={!isOnline} onPress={submitForm} />
    </>
  );
}
