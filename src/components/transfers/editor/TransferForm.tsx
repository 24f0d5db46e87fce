import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineNotice } from '@/components/editing/OfflineNotice';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  FormPage,
  FormTextField,
  goBack,
  Row,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Location, TransferInput } from '@/services/api/generated';

import { sumQuantities } from '../transferQuantities';
import { ItemsCard } from './ItemsCard';
import { RouteCard } from './RouteCard';
import { transferFormSchema, type TransferFormValues } from './transferFormValues';
import { useTransferSubmit } from './useTransferSubmit';

interface SendNowDialogProps {
  input: TransferInput;
  locations: Location[];
  onConfirm: () => void;
  onCancel: () => void;
}

function SendNowDialog({ input, locations, ...handlers }: SendNowDialogProps) {
  const { t } = useTranslation();
  const getName = (locationId: string) => locations.find(({ id }) => id === locationId)?.name;
  const count = sumQuantities(input.lines);
  const route = { from: getName(input.fromLocationId), to: getName(input.toLocationId) };
  return (
    <ConfirmDialog
      title={t('transfers.editor.sendNowTitle')}
      message={t('transfers.editor.sendNowMessage', { count, ...route })}
      confirmLabel={t('transfers.editor.sendNowConfirm', { count })}
      {...handlers}
    />
  );
}

interface TransferFormProps {
  locations: Location[];
  defaultValues: TransferFormValues;
}

export function TransferForm({ locations, defaultValues }: TransferFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(transferFormSchema), defaultValues });
  const { discardDialog, allowLeaving } = useUnsavedChangesGuard(form.formState.isDirty);
  const { submitTransfer, pendingMode, failureMessage } = useTransferSubmit(form, allowLeaving);
  const [unconfirmedInput, setUnconfirmedInput] = useState<TransferInput>();
  const fromLocationId = useWatch({ control: form.control, name: 'fromLocationId' });
  const source = locations.find(({ id }) => id === fromLocationId);
  const canSendNow = useIsAllowed('sendTransferNow') && source?.isAssigned;

  const validateAndRequest = form.handleSubmit((input) => submitTransfer('request', input));
  const validateAndConfirm = form.handleSubmit((input) => setUnconfirmedInput(input));

  const footer = (
    <>
      <OfflineNotice />
      {isOnline && failureMessage && <Banner tone="error" message={failureMessage} />}
      <Row wrap>
        <Button
          variant={canSendNow ? 'secondary' : 'primary'}
          label={t('transfers.editor.request')}
          isLoading={pendingMode === 'request'}
          disabled={!isOnline || pendingMode === 'sendNow'}
          onPress={() => void validateAndRequest()}
          style={styles.button}
        />
        {canSendNow && (
          <Button
            icon="car-outline"
            label={t('transfers.editor.sendNow')}
            isLoading={pendingMode === 'sendNow'}
            disabled={!isOnline || pendingMode === 'request'}
            onPress={() => void validateAndConfirm()}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );

  return (
    <FormPage
      title={t('transfers.editor.title')}
      onBack={() => goBack('/transfers')}
      footer={footer}
    >
      <RouteCard form={form} locations={locations} />
      <ItemsCard form={form} source={source} />
      <Card>
        <FormTextField
          control={form.control}
          name="note"
          label={t('transfers.editor.note')}
          placeholder={t('transfers.editor.notePlaceholder')}
          isOptional
          multiline
        />
      </Card>
      {unconfirmedInput && (
        <SendNowDialog
          input={unconfirmedInput}
          locations={locations}
          onCancel={() => setUnconfirmedInput(undefined)}
          onConfirm={() => {
            setUnconfirmedInput(undefined);
            submitTransfer('sendNow', unconfirmedInput);
          }}
        />
      )}
      {discardDialog}
    </FormPage>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
