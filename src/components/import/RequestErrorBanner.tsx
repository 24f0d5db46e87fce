import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { ApiError } from '@/services/api/ApiError';

interface RequestErrorBannerProps {
  error: ApiError;
  onRetry: () => void;
  onStartOver: () => void;
}

export function RequestErrorBanner({ error, onRetry, onStartOver }: RequestErrorBannerProps) {
  const { t } = useTranslation();
  // The upload has expired, is already committed, or no longer matches its preview.
  const isUploadUnusable = [404, 409, 422].includes(error.status ?? 0);
  const action = isUploadUnusable
    ? { label: t('imports.commit.startOver'), onPress: onStartOver }
    : { label: t('common.actions.retry'), onPress: onRetry };
  return <Banner tone="error" message={error.message} action={action} />;
}
