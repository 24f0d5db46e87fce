import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitBar } from '@/components/editing/SubmitBar';
import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { FormPage, type Page, useUnsavedChangesGuard } from '@/components/ui';
import { useSetAccountingConnection } from '@/hooks/useAccounting';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { AccountingConnection, AccountingConnectionInput } from '@/services/api/generated';
import { zAccountingConnectionInput } from '@/services/api/generated/zod.gen';

import { ConnectionFields } from './ConnectionFields';
import { ConnectionStatusCard } from './ConnectionStatusCard';
import { DisconnectButton } from './DisconnectButton';
import { SigningSecretCard } from './SigningSecretCard';

const DEFAULT_ACCOUNT_CODES = {
  inventory: '1400',
  cogs: '5000',
  shrinkage: '5100',
  payable: '2000',
};

function buildFormValues(connection: AccountingConnection): AccountingConnectionInput {
  return {
    endpoint: connection.endpoint ?? '',
    accountCodes: connection.accountCodes ?? DEFAULT_ACCOUNT_CODES,
  };
}

interface ConnectionFormProps {
  header: Omit<ComponentProps<typeof Page>, 'children'>;
  connection: AccountingConnection;
}

export function ConnectionForm({ header, connection }: ConnectionFormProps) {
  const { t } = useTranslation();
  const announceSuccess = useAnnounceSuccess();
  const form = useForm({
    resolver: zodResolver(zAccountingConnectionInput),
    values: buildFormValues(connection),
    // A refresh must not overwrite what is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { discardDialog } = useUnsavedChangesGuard(isDirty);

  function showSavedConnection(saved: AccountingConnection, message: string) {
    form.reset(buildFormValues(saved), { keepDirtyValues: false });
    announceSuccess(message);
  }

  const submission = useFormSubmit(form, useSetAccountingConnection(), (saved) =>
    showSavedConnection(
      saved,
      t(connection.isConnected ? 'accounting.saved' : 'accounting.connected'),
    ),
  );
  const submitLabel = t(
    connection.isConnected ? 'common.actions.saveChanges' : 'accounting.connect',
  );

  return (
    <FormPage {...header} footer={<SubmitBar label={submitLabel} {...submission} />}>
      {/* The key drops a test result that belongs to the previous endpoint. */}
      <ConnectionStatusCard
        key={connection.endpoint}
        isConnected={connection.isConnected}
        isEndpointEdited={Boolean(dirtyFields.endpoint)}
      />
      <ConnectionFields control={form.control} onSubmit={submission.submitForm} />
      {connection.signingSecret ? <SigningSecretCard secret={connection.signingSecret} /> : null}
      {connection.isConnected && (
        <DisconnectButton
          onDisconnected={(saved) => showSavedConnection(saved, t('accounting.disconnect.done'))}
        />
      )}
      {discardDialog}
    </FormPage>
  );
}
