import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AlternativeLink } from './AlternativeLink';
import { BrandPage } from './BrandPage';
import { CreateAccountForm } from './CreateAccountForm';

export function CreateAccountPage() {
  const { t } = useTranslation();
  return (
    <BrandPage title={t('auth.createAccount.title')} subtitle={t('auth.createAccount.subtitle')}>
      <CreateAccountForm />
      <AlternativeLink
        prompt={t('auth.createAccount.alternativePrompt')}
        label={t('auth.signIn.submit')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </BrandPage>
  );
}
