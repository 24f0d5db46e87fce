import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BrandPage } from '@/components/auth/BrandPage';
import { Button } from '@/components/ui';

export function NotFoundPage() {
  const { t } = useTranslation();

  return (
    <BrandPage
      icon="compass-outline"
      title={t('errors.notFound.title')}
      subtitle={t('errors.notFound.hint')}
    >
      <Button label={t('errors.notFound.action')} onPress={() => router.replace('/')} />
    </BrandPage>
  );
}
