import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { ApiError } from '@/services/api/ApiError';
import { applyFieldErrors } from '@/utils/form';

/**
 * Validates a form and sends its parsed values with `mutation`. The server's field errors appear
 * beside their fields; any other failure is returned as `submitError`.
 */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  mutation: UseMutationResult<Result, ApiError, NoInfer<Output>>,
  onSuccess?: (result: Result) => void,
) {
  const [submitError, setSubmitError] = useState<ApiError>();

  const validateAndSend = form.handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess,
      onError(error) {
        if (!applyFieldErrors(form, error)) setSubmitError(error);
      },
    }),
  );

  function submitForm() {
    // The keyboard's return key stays active while the button shows its spinner.
    if (mutation.isPending) return;
    setSubmitError(undefined);
    void validateAndSend();
  }

  return { submitForm, submitError, isSubmitting: mutation.isPending };
}
