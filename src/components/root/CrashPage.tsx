import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BrandPage } from '@/components/auth/BrandPage';
import { Button } from '@/components/ui';

import { RootFrame } from './RootFrame';

/** Replaces the root layout when rendering throws. */
export function CrashPage({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();

  return (
    <RootFrame>
      <BrandPage
        icon="warning-outline"
        title={t('errors.crash.title')}
        subtitle={t('errors.crash.hint')}
      >
        <Button label={t('common.actions.retry')} onPress={retry} />
      </BrandPage>
    </RootFrame>
  );
}
