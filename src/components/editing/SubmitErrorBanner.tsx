import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { type ApiError, getErrorMessage } from '@/services/api/ApiError';

interface SubmitErrorBannerProps {
  error: ApiError | undefined;
  onRetry(): void;
}

/** Shows a refusal as the server worded it, and offers Retry when the server gave no answer. */
export function SubmitErrorBanner({ error, onRetry }: SubmitErrorBannerProps) {
  const { t } = useTranslation();

  if (!error) return null;
  if (!error.isConnectionFailure) return <Banner tone="error" message={getErrorMessage(error)} />;
  return (
    <Banner
      tone="error"
      icon="cloud-offline-outline"
      message={error.message}
      action={{ label: t('common.actions.retry'), onPress: onRetry }}
    />
  );
}
