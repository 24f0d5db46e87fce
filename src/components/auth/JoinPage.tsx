import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { Button, Column, FormTextField, SegmentedControl } from '@/components/ui';
import { useSession } from '@/context/SessionContext';
import { useAcceptInvitation } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { zAcceptInvitationInput } from '@/services/api/generated/zod.gen';

import { BrandPage } from './BrandPage';
import { CODE_INPUT_PROPS } from './codeInputProps';
import { CreateAccountForm } from './CreateAccountForm';
import { SignInForm } from './SignInForm';

const ACCOUNT_TYPES = ['newAccount', 'existingAccount'] as const;

/** A code is tied to an address, so the account comes first. The route stays open through sign-in. */
export function JoinPage() {
  const { state } = useSession();
  if (state.status === 'withoutOrganization') return <CodeStep email={state.user.email} />;
  return state.status === 'signedOut' ? <AccountStep /> : null;
}

function AccountStep() {
  const { t } = useTranslation();
  const [accountType, setAccountType] = useState<(typeof ACCOUNT_TYPES)[number]>('newAccount');
  // Someone who learns that their address has an account switches to signing in with it.
  const [email, setEmail] = useState('');
  return (
    <BrandPage
      icon="people-outline"
      title={t('auth.join.title')}
      subtitle={t('auth.join.accountSubtitle')}
      footerActions={[{ label: t('auth.join.back'), onPress: () => router.dismissTo('/sign-in') }]}
    >
      <SegmentedControl
        label={t('auth.join.accountType')}
        options={ACCOUNT_TYPES.map((value) => ({ value, label: t(`auth.join.${value}`) }))}
        value={accountType}
        onChange={setAccountType}
      />
      {accountType === 'newAccount' ? (
        <CreateAccountForm defaultEmail={email} onEmailChange={setEmail} />
      ) : (
        <SignInForm defaultEmail={email} />
      )}
    </BrandPage>
  );
}

function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const form = useForm({
    resolver: zodResolver(zAcceptInvitationInput),
    defaultValues: { code: '' },
  });
  const submission = useFormSubmit(form, useAcceptInvitation());

  return (
    <BrandPage
      icon="key-outline"
      title={t('auth.join.title')}
      subtitle={t('auth.join.codeSubtitle', { email })}
      footerActions={[{ label: t('auth.join.switchAccount'), onPress: signOut }]}
    >
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label={t('auth.join.code')}
        placeholder={t('auth.join.codePlaceholder')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submission.submitForm}
      />
      <Column gap="sm">
        <SubmitBar {...submission} label={t('auth.join.submit')} />
        <Button
          variant="text"
          label={t('auth.join.createInstead')}
          onPress={() => router.dismissTo('/create-organization')}
        />
      </Column>
    </BrandPage>
  );
}
