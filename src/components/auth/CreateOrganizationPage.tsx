import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitErrorBanner } from '@/components/editing/SubmitErrorBanner';
import { Button, Card, FormSelectField, FormTextField, IconTile, ListRow } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useSession } from '@/context/SessionContext';
import { useCreateOrganization } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zCreateOrganizationInput, zLocationType } from '@/services/api/generated/zod.gen';
import { CURRENCIES, getDefaultCurrency } from '@/utils/currencies';

import { BrandPage } from './BrandPage';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function CreateOrganizationPage() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);
  const defaultCurrency = getDefaultCurrency(useDeviceServices().getRegionalSettings().currency);
  const form = useForm({
    resolver: zodResolver(zCreateOrganizationInput),
    defaultValues: {
      name: '',
      currency: defaultCurrency,
      firstLocation: { name: '', type: 'clinic' },
    },
  });
  const { submitForm, submitError, isSubmitting } = useFormSubmit(form, useCreateOrganization());

  const currencyOptions = [
    ...CURRENCIES.filter(({ code }) => code === defaultCurrency),
    ...CURRENCIES.filter(({ code }) => code !== defaultCurrency),
  ].map(({ code, name }) => ({
    value: code,
    label: t('auth.createOrganization.currencyOption', { name, code }),
  }));
  const locationTypeOptions = zLocationType.options.map((type) => ({
    value: type,
    label: t(`formats.locationTypes.${type}`),
  }));

  return (
    <BrandPage
      title={t('auth.createOrganization.title')}
      subtitle={t('auth.createOrganization.subtitle')}
      footerActions={[
        { label: t('auth.signOut'), onPress: signOut },
        { label: t('auth.deleteAccount.title'), onPress: () => setIsDeletingAccount(true) },
      ]}
    >
      <Card variant="rows">
        <ListRow
          hasChevron
          title={t('auth.join.open')}
          subtitle={t('auth.join.openHint')}
          accessibilityLabel={t('auth.join.open')}
          leading={<IconTile icon="key-outline" size={36} />}
          onPress={() => router.push('/join')}
        />
      </Card>
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.createOrganization.name')}
        placeholder={t('auth.createOrganization.namePlaceholder')}
        autoComplete="organization"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('firstLocation.name')}
      />
      <FormSelectField
        control={form.control}
        name="currency"
        label={t('auth.createOrganization.currency')}
        options={currencyOptions}
      />
      <FormTextField
        control={form.control}
        name="firstLocation.name"
        label={t('auth.createOrganization.locationName')}
        placeholder={t('auth.createOrganization.locationNamePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormSelectField
        control={form.control}
        name="firstLocation.type"
        label={t('auth.createOrganization.locationType')}
        options={locationTypeOptions}
      />
      <SubmitErrorBanner error={submitError} onRetry={submitForm} />
      <Button
        label={t('auth.createOrganization.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      {isDeletingAccount && <DeleteAccountSheet onClose={() => setIsDeletingAccount(false)} />}
    </BrandPage>
  );
}
