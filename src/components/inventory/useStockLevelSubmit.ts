import { type ComponentProps, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Banner } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { getConflictingLevel } from '@/hooks/stockCache';
import { ApiError, getErrorMessage } from '@/services/api/ApiError';
import type { StockLevel } from '@/services/api/generated';
import { applyFieldErrors } from '@/utils/form';

import { describeConflict } from './stockLevelText';

export type SubmitFailure = Pick<ComponentProps<typeof Banner>, 'tone' | 'title' | 'message'>;

/**
 * Submits a form that writes to one stock level. The returned `level` follows `cachedLevel` until
 * the first submission and then changes only in a version conflict. A retry after a lost response
 * is therefore the same request, which the server applies once.
 */
export function useStockLevelSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  cachedLevel: StockLevel,
  saveValues: (level: StockLevel, values: Values) => Promise<void>,
) {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const [submittedLevel, setSubmittedLevel] = useState<StockLevel>();
  const [failure, setFailure] = useState<SubmitFailure>();
  const level = submittedLevel ?? cachedLevel;

  function showFailure(error: unknown) {
    const currentLevel = getConflictingLevel(error);
    if (currentLevel) {
      setSubmittedLevel(currentLevel);
      setFailure({
        tone: 'warning',
        title: t('inventory.conflict.title'),
        message: describeConflict(level, currentLevel),
      });
    } else if (!(error instanceof ApiError && applyFieldErrors(form, error))) {
      setFailure({ tone: 'error', message: getErrorMessage(error) });
    }
  }

  const validateAndSave = form.handleSubmit(async (values) => {
    setSubmittedLevel(level);
    setFailure(undefined);
    try {
      await saveValues(level, values);
      haptics.notifySuccess();
    } catch (error) {
      haptics.notifyError();
      showFailure(error);
    }
  });

  return {
    level,
    failure,
    clearFailure: () => setFailure(undefined),
    submitForm: () => void validateAndSave(),
  };
}
