import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import type { Transfer, TransferLine } from '@/services/api/generated';
import { zNote, zQuantity } from '@/services/api/generated/zod.gen';

import { showShortage } from '../showShortage';
import { sumQuantities } from '../transferQuantities';
import type { StepProps } from './useStepMutation';
import { useTransferStep } from './useTransferStep';

type LineAction = 'dispatch' | 'confirm';

function createSchema(action: LineAction) {
  const lineSchema = z
    .object({
      lineId: z.string(),
      variantId: z.string(),
      maxQuantity: z.int(),
      quantity: zQuantity,
    })
    .superRefine(({ quantity, maxQuantity }, context) => {
      if (quantity <= maxQuantity) return;
      const message = t(`transfers.${action}.exceeded`, { count: maxQuantity });
      context.addIssue({ code: 'custom', path: ['quantity'], message });
    });
  return z.object({ lines: z.array(lineSchema), note: zNote.unwrap() });
}

export type LineStepValues = z.infer<ReturnType<typeof createSchema>>;

export interface LineSheetProps extends StepProps {
  lines: TransferLine[];
}

interface LineStepOptions extends LineSheetProps {
  action: LineAction;
  sendRequest: (values: LineStepValues) => Promise<{ data: Transfer }>;
}

/** The form of a step with a quantity per line. Each starts at its maximum, the line's `qtySent`. */
export function useLineStepForm({ lines, ...stepOptions }: LineStepOptions) {
  const { submitStep, isSubmitting } = useTransferStep(stepOptions);
  const [failureMessage, setFailureMessage] = useState<string>();
  const form = useForm<LineStepValues>({
    mode: 'onChange',
    resolver: zodResolver(createSchema(stepOptions.action)),
    defaultValues: {
      note: '',
      lines: lines.map(({ id, variantId, qtySent }) => ({
        lineId: id,
        variantId,
        maxQuantity: qtySent,
        quantity: qtySent,
      })),
    },
  });
  const lineValues = useWatch({ control: form.control, name: 'lines' });

  const validateAndSubmit = form.handleSubmit(async (values) => {
    setFailureMessage(undefined);
    const error = await submitStep(values);
    if (!error) return;
    const shortage = showShortage(error, values.lines, (index, message) =>
      form.setError(`lines.${index}.quantity`, { type: 'server', message }),
    );
    setFailureMessage(shortage ?? error.message);
  });

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    lineValues,
    totalQuantity: sumQuantities(lineValues),
    hasExcess: lineValues.some(({ quantity, maxQuantity }) => quantity > maxQuantity),
    isSubmitting,
    failureMessage,
    submitForm: () => void validateAndSubmit(),
  };
}

export type LineStepForm = ReturnType<typeof useLineStepForm>;
