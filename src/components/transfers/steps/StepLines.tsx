import { Fragment } from 'react';
import { Controller } from 'react-hook-form';

import { Column, Divider } from '@/components/ui';
import type { TransferLine } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';

import type { LineNoticeProps } from '../LineNotice';
import { QuantityLine } from '../QuantityLine';
import type { LineStepForm } from './useLineStepForm';

interface StepLinesProps {
  form: LineStepForm;
  lines: TransferLine[];
  getCaption: (line: TransferLine) => string;
  getNotice: (line: TransferLine, quantity: number) => LineNoticeProps;
}

export function StepLines({ form, lines, getCaption, getNotice }: StepLinesProps) {
  return (
    <Column gap="md">
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <Controller
            control={form.control}
            name={`lines.${index}.quantity`}
            render={({ field, fieldState }) => (
              <QuantityLine
                name={formatItemName(line.productName, line.variantName)}
                caption={getCaption(line)}
                quantity={field.value}
                max={line.qtySent}
                notice={getNotice(line, field.value)}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Fragment>
      ))}
    </Column>
  );
}
