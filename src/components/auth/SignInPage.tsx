import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { BrandPage } from './BrandPage';
import { SignInForm } from './SignInForm';

export function SignInPage() {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email?: string }>();
  return (
    <BrandPage
      title={t('common.appName')}
      subtitle={t('auth.signIn.tagline')}
      footerActions={[{ label: t('auth.join.open'), onPress: () => router.push('/join') }]}
    >
      <SignInForm
        key={email}
        defaultEmail={email}
        secondaryLink={
          <Button
            variant="text"
            label={t('auth.createAccount.submit')}
            onPress={() => router.push('/create-account')}
          />
        }
      />
    </BrandPage>
  );
}
