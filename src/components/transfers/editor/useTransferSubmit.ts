import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnounceSuccess } from '@/components/editing/useAnnounceSuccess';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useTransferMutation } from '@/hooks/useTransferMutations';
import type { ApiError } from '@/services/api/ApiError';
import { createTransfer, sendTransferNow, type TransferInput } from '@/services/api/generated';

import { showShortage } from '../showShortage';
import type { TransferFormState } from './transferFormValues';

const operations = { request: createTransfer, sendNow: sendTransferNow };

type SubmitMode = keyof typeof operations;

const LINE_PATH = /^lines\.(\d+)\./;

/** Creates the transfer and opens it. `onSaved` runs just before the navigation. */
export function useTransferSubmit(form: TransferFormState, onSaved: () => void) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const announceSuccess = useAnnounceSuccess();
  const [failureMessage, setFailureMessage] = useState<string>();
  const mutation = useTransferMutation(
    ({ mode, body }: { mode: SubmitMode; body: TransferInput }) => operations[mode]({ body }),
  );

  function setLineError(index: number, message: string) {
    form.setError(`lines.${index}.quantity`, { type: 'server', message });
  }

  /** The footer always says why, since the field at fault may be scrolled out of view. */
  function showFailure(error: ApiError, { lines }: TransferInput) {
    for (const [path, message] of Object.entries(error.fieldErrors)) {
      const lineIndex = LINE_PATH.exec(path)?.[1];
      if (lineIndex) setLineError(Number(lineIndex), message);
      if (path === 'fromLocationId' || path === 'toLocationId') form.setError(path, { message });
    }
    setFailureMessage(showShortage(error, lines, setLineError) ?? error.message);
  }

  function submitTransfer(mode: SubmitMode, body: TransferInput) {
    setFailureMessage(undefined);
    mutation.mutate(
      { mode, body },
      {
        onSuccess({ id, refNo, toLocationName }) {
          onSaved();
          router.dismissTo({ pathname: '/transfers', params: { transferId: id } });
          announceSuccess(t(`transfers.success.${mode}`, { refNo, toLocationName }));
        },
        onError(error) {
          haptics.notifyError();
          showFailure(error, body);
        },
      },
    );
  }

  const pendingMode = mutation.isPending ? mutation.variables.mode : undefined;
  return { submitTransfer, pendingMode, failureMessage };
}
