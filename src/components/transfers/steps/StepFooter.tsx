import type { PropsWithChildren } from 'react';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import { Banner, Button } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { LineStepForm } from './useLineStepForm';

interface StepFooterProps extends PropsWithChildren {
  form: LineStepForm;
  submitLabel: string;
  disabled?: boolean;
}

/** `children` preview the result of saving. */
export function StepFooter({ form, submitLabel, disabled = false, children }: StepFooterProps) {
  const isOnline = useIsOnline();
  return (
    <>
      {children}
      <OfflineNotice />
      {isOnline && form.failureMessage && <Banner tone="error" message={form.failureMessage} />}
      <Button
        label={submitLabel}
        isLoading={form.isSubmitting}
        disabled={disabled || form.hasExcess || !isOnline}
        onPress={form.submitForm}
      />
    </>
  );
}
