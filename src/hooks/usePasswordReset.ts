import { useMutation } from '@tanstack/react-query';

import {
  requestPasswordReset,
  type RequestPasswordResetInput,
  resetPassword,
  type ResetPasswordInput,
} from '@/services/api/generated';

/** Resolves to the address that the code was requested for. */
export function useRequestPasswordReset() {
  return useMutation({
    async mutationFn(body: RequestPasswordResetInput) {
      await requestPasswordReset({ body });
      return body.email.trim();
    },
    meta: { skipsInvalidation: true },
  });
}

export function useResetPassword(email: string) {
  return useMutation({
    mutationFn: (values: Omit<ResetPasswordInput, 'email'>) =>
      resetPassword({ body: { ...values, email } }),
    meta: { skipsInvalidation: true },
  });
}
