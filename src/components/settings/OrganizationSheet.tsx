import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormSelectField, FormTextField, Sheet } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useMember } from '@/context/SessionContext';
import { useUpdateOrganization } from '@/hooks/useAccountSettings';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zUpdateOrganizationInput } from '@/services/api/generated/zod.gen';
import { formatTimeZone, formatUtcOffset, listTimeZones } from '@/utils/timeZones';

export function OrganizationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const { name, timeZone } = useMember().organization;
  const deviceTimeZone = useDeviceServices().getRegionalSettings().timeZone ?? timeZone;
  const form = useForm({
    resolver: zodResolver(zUpdateOrganizationInput),
    defaultValues: { name, timeZone },
  });
  const submission = useFormSubmit(form, useUpdateOrganization(), () => {
    onClose();
    announceSuccess(t('settings.organization.toast'));
  });
  const timeZoneOptions = useMemo(
    () =>
      listTimeZones([timeZone, deviceTimeZone]).map((value) => ({
        value,
        label: formatTimeZone(value),
        description: formatUtcOffset(value),
      })),
    [timeZone, deviceTimeZone],
  );

  return (
    <Sheet
      title={t('settings.organization.edit')}
      isDirty={form.formState.isDirty}
      isBusy={submission.isSubmitting}
      onClose={onClose}
      footer={<SubmitBar {...submission} label={t('common.actions.saveChanges')} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.createOrganization.name')}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormSelectField
        control={form.control}
        name="timeZone"
        label={t('settings.timeZone')}
        hint={t('settings.organization.timeZoneHint')}
        options={timeZoneOptions}
      />
    </Sheet>
  );
}
