import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT_PROPS } from '@/components/auth/emailInputProps';
import { SubmitBar } from '@/components/editing/SubmitBar';
import { Card, FormPage, FormTextField, useUnsavedChangesGuard } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useMember } from '@/context/SessionContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateInvitation } from '@/hooks/useTeam';
import type { GrantOptions, IssuedInvitation, RoleOption } from '@/services/api/generated';

import { GrantFields, InvalidFieldsNotice } from './GrantFields';
import { getRoleDefaults, type GrantValues, invitationFormSchema } from './grantValues';

interface InviteFormProps {
  options: GrantOptions;
  defaultRole: RoleOption;
  /** Replaces the defaults, since a team is usually invited one role and location at a time. */
  previousGrants?: GrantValues;
  onBack: () => void;
  onSent: (invitation: IssuedInvitation) => void;
}

export function InviteForm({
  options,
  defaultRole,
  previousGrants,
  onBack,
  onSent,
}: InviteFormProps) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const { organization } = useMember();
  const form = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: {
      ...getRoleDefaults(defaultRole),
      email: '',
      locationIds: options.locations.length === 1 ? options.locations.map(({ id }) => id) : [],
      ...previousGrants,
    },
  });
  const { discardDialog } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, useCreateInvitation(), (invitation) => {
    haptics.notifySuccess();
    onSent(invitation);
  });

  return (
    <FormProvider {...form}>
      <FormPage
        title={t('users.invite.title')}
        subtitle={t('users.invite.subtitle', { organization: organization.name })}
        onBack={onBack}
        footer={
          <>
            <InvalidFieldsNotice />
            <SubmitBar {...submission} label={t('users.invite.submit')} />
          </>
        }
      >
        <Card>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            control={form.control}
            name="email"
            label={t('users.fields.email')}
            placeholder={t('users.invite.emailPlaceholder')}
            hint={t('users.invite.emailHint')}
            // Autofill would suggest the admin's own address.
            autoComplete="off"
            textContentType="none"
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          <GrantFields options={options} />
        </Card>
      </FormPage>
      {discardDialog}
    </FormProvider>
  );
}
