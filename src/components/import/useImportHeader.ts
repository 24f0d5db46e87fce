import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/ui';

/** The page header's props, which every step shares. */
export function useImportHeader() {
  const { t } = useTranslation();
  return {
    title: t('imports.title'),
    subtitle: t('imports.subtitle'),
    onBack: () => goBack('/catalog'),
  };
}
