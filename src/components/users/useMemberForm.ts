import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateMember } from '@/hooks/useTeam';
import type { TeamMember } from '@/services/api/generated';

import { getGrantValues, memberFormSchema } from './grantValues';

function getMemberValues(member: TeamMember) {
  return { ...getGrantValues(member), active: member.active, version: member.version };
}

/** Follows the server's copy of `member` until the admin edits it. A later change is a conflict. */
export function useMemberForm(member: TeamMember, onSaved: (member: TeamMember) => void) {
  const form = useForm({
    resolver: zodResolver(memberFormSchema),
    defaultValues: getMemberValues(member),
  });
  const { isDirty } = form.formState;
  const [loadedVersion, isActive] = useWatch({
    control: form.control,
    name: ['version', 'active'],
  });
  const isOutdated = member.version > loadedVersion;
  const submission = useFormSubmit(form, useUpdateMember(member.id), (savedMember) => {
    form.reset(getMemberValues(savedMember));
    onSaved(savedMember);
  });

  useEffect(() => {
    if (isOutdated && !isDirty) form.reset(getMemberValues(member));
  }, [isOutdated, isDirty, form, member]);

  return {
    ...submission,
    // A 409 refetches the member, which sets `hasConflict`.
    submitError: submission.submitError?.status === 409 ? undefined : submission.submitError,
    form,
    isDirty,
    isActive,
    hasConflict: isOutdated && isDirty,
    loadLatest: () => form.reset(getMemberValues(member)),
  };
}
