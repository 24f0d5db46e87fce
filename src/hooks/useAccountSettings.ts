import { useMutation } from '@tanstack/react-query';

import {
  changePassword,
  type ChangePasswordInput,
  deleteAccount,
  type DeleteAccountInput,
  signOutEverywhere,
  updateOrganization,
  type UpdateOrganizationInput,
  updateProfile,
  type UpdateProfileInput,
} from '@/services/api/generated';

export function useUpdateProfile() {
  return useMutation({ mutationFn: (body: UpdateProfileInput) => updateProfile({ body }) });
}

export function useChangePassword() {
  return useMutation({ mutationFn: (body: ChangePasswordInput) => changePassword({ body }) });
}

export function useUpdateOrganization() {
  return useMutation({
    mutationFn: (body: UpdateOrganizationInput) => updateOrganization({ body }),
  });
}

// The next two revoke the current session, so a refetch after them would give 401.

export function useSignOutEverywhere() {
  return useMutation({ mutationFn: () => signOutEverywhere(), meta: { skipsInvalidation: true } });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: (body: DeleteAccountInput) => deleteAccount({ body }),
    meta: { skipsInvalidation: true },
  });
}
