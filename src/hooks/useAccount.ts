import { useMutation } from '@tanstack/react-query';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useSession } from '@/context/SessionContext';
import {
  acceptInvitation,
  type AcceptInvitationInput,
  createOrganization,
  type CreateOrganizationInput,
  leaveOrganization,
  signIn,
  type SignInInput,
  signUp,
  type SignUpInput,
} from '@/services/api/generated';

export function useSignIn() {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body: SignInInput) => signIn({ body }),
    onSuccess: ({ data }) => startSession(data.token),
    meta: { skipsInvalidation: true },
  });
}

export function useSignUp() {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body: SignUpInput) => signUp({ body }),
    onSuccess: ({ data }) => startSession(data.token),
    meta: { skipsInvalidation: true },
  });
}

/** Creates the organization in the device's time zone, then loads the new membership. */
export function useCreateOrganization() {
  const { refreshSession } = useSession();
  const { getRegionalSettings } = useDeviceServices();
  return useMutation({
    mutationFn: (body: CreateOrganizationInput) =>
      createOrganization({ body: { ...body, timeZone: getRegionalSettings().timeZone } }),
    onSuccess: refreshSession,
  });
}

export function useAcceptInvitation() {
  const { refreshSession } = useSession();
  return useMutation({
    mutationFn: (body: AcceptInvitationInput) => acceptInvitation({ body }),
    onSuccess: refreshSession,
  });
}

/** Ends a deactivated membership and signs in without an organization. */
export function useLeaveOrganization() {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body: SignInInput) => leaveOrganization({ body }),
    onSuccess: ({ data }) => startSession(data.token),
    meta: { skipsInvalidation: true },
  });
}
