import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ArchiveButton } from '@/components/editing/ArchiveButton';
import { FieldRow } from '@/components/editing/FieldRow';
import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { Card, FormPage, useUnsavedChangesGuard } from '@/components/ui';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useSaveVendor, useSetVendorArchived } from '@/hooks/useVendors';
import type { Vendor, VendorInput } from '@/services/api/generated';
import { zVendorInput } from '@/services/api/generated/zod.gen';

import { VendorTextField } from './VendorTextField';

const BLANK_VALUES = {
  name: '',
  contactName: '',
  email: '',
  phone: '',
  accountNumber: '',
  notes: '',
};

interface VendorFormProps {
  title: string;
  onBack: () => void;
  /** Absent when adding a vendor. */
  vendor?: Vendor;
}

const openVendor = (vendorId: string) =>
  router.dismissTo({ pathname: '/vendors', params: { vendorId } });

export function VendorForm({ vendor, ...header }: VendorFormProps) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const form = useForm<VendorInput>({
    resolver: zodResolver(zVendorInput),
    // A save replaces every field, so the untouched ones follow a colleague's changes.
    values: vendor ?? BLANK_VALUES,
    resetOptions: { keepDirtyValues: true },
  });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const mutation = useSaveVendor(vendor?.id);
  const submission = useFormSubmit(form, mutation, ({ id, name }) => {
    allowLeaving();
    openVendor(id);
    announceSuccess(
      t(vendor ? 'common.editing.savedToast' : 'common.editing.addedToast', { name }),
    );
  });

  return (
    <FormPage
      {...header}
      subtitle={vendor?.name}
      footer={
        <SubmitBar
          {...submission}
          // The form stays mounted after a successful save until its page has animated out.
          isSubmitting={mutation.isPending || mutation.isSuccess}
          label={t(vendor ? 'common.actions.saveChanges' : 'vendors.actions.add')}
        />
      }
    >
      <Card>
        <VendorTextField
          form={form}
          name="name"
          nextName="contactName"
          placeholder={t('vendors.editor.namePlaceholder')}
          autoCapitalize="words"
        />
        <FieldRow minFieldWidth={240}>
          <VendorTextField form={form} name="contactName" nextName="phone" autoCapitalize="words" />
          <VendorTextField form={form} name="phone" nextName="email" inputMode="tel" />
        </FieldRow>
        <FieldRow minFieldWidth={240}>
          <VendorTextField
            form={form}
            name="email"
            nextName="accountNumber"
            hint={t('vendors.editor.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <VendorTextField
            form={form}
            name="accountNumber"
            nextName="notes"
            hint={t('vendors.editor.accountNumberHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </FieldRow>
        <VendorTextField
          form={form}
          name="notes"
          placeholder={t('vendors.editor.notesPlaceholder')}
          multiline
        />
      </Card>
      {vendor && <ArchiveVendorButton vendor={vendor} />}
      {discardDialog}
    </FormPage>
  );
}

function ArchiveVendorButton({ vendor }: { vendor: Vendor }) {
  const { t } = useTranslation();
  const mutation = useSetVendorArchived(vendor.id);

  if (vendor.archived) return null;
  return (
    <ArchiveButton
      label={t('vendors.actions.archive')}
      entityName={vendor.name}
      message={t('vendors.detail.archiveMessage')}
      mutation={mutation}
      onArchived={() => openVendor(vendor.id)}
    />
  );
}
