import { useTranslation } from 'react-i18next';

import { Banner, Button, Card } from '@/components/ui';
import { useTestAccountingConnection } from '@/hooks/useAccounting';
import { useIsOnline } from '@/hooks/useIsOnline';

import { StatusHeading } from './StatusHeading';

interface ConnectionStatusCardProps {
  isConnected: boolean;
  /** The test goes to the stored endpoint, so it is disabled while another one is typed. */
  isEndpointEdited: boolean;
}

export function ConnectionStatusCard({ isConnected, isEndpointEdited }: ConnectionStatusCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const connectionTest = useTestAccountingConnection();
  const { data: result, error } = connectionTest;

  if (!isConnected) {
    return (
      <Card>
        <StatusHeading
          icon="unlink-outline"
          tone="gray"
          title={t('accounting.status.notConnected')}
          message={t('accounting.status.notConnectedMessage')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <StatusHeading
        icon="link-outline"
        tone="green"
        title={t('accounting.status.connected')}
        message={t(
          isEndpointEdited ? 'accounting.test.saveFirst' : 'accounting.status.connectedMessage',
        )}
      >
        <Button
          variant="secondary"
          icon="pulse-outline"
          label={t('accounting.test.action')}
          isLoading={connectionTest.isPending}
          disabled={!isOnline || isEndpointEdited}
          onPress={() => connectionTest.mutate()}
        />
      </StatusHeading>
      {result && (
        <Banner
          tone={result.isSuccess ? 'success' : 'error'}
          title={t(result.isSuccess ? 'accounting.test.passed' : 'accounting.test.failed')}
          message={result.message}
        />
      )}
      {error && <Banner tone="error" message={error.message} />}
    </Card>
  );
}
