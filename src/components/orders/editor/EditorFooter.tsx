import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldError } from '@/components/ui';
import { useMember } from '@/context/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { FooterTotal } from '../FooterTotal';
import { footerButtonStyle, FormFooter, omitConflict } from '../FormFooter';
import { OrderChangeNotice } from '../OrderChangeNotice';
import type { OrderSnapshot } from '../OrderStepGate';
import { calculateLineValue, sumAmounts } from '../packPricing';

import { buildDraftValues, type OrderFormReturn } from './orderForm';
import { useSaveDraft, type SaveIntent } from './useSaveDraft';

const saveIntents: SaveIntent[] = ['draft', 'submit'];

interface EditorFooterProps {
  form: OrderFormReturn;
  snapshot: OrderSnapshot | undefined;
  allowLeaving: () => void;
}

export function EditorFooter({ form, snapshot, allowLeaving }: EditorFooterProps) {
  const { t } = useTranslation();
  const { currencyDigits } = useMember().organization;
  const isOnline = useIsOnline();
  const lines = useWatch({ control: form.control, name: 'lines' });
  const { errors, isDirty, isSubmitted } = useFormState({ control: form.control });
  const { saveOrder, submitError, isSaving } = useSaveDraft(form, snapshot?.order, allowLeaving);
  const [lastIntent, setLastIntent] = useState<SaveIntent>('draft');
  const newerOrder = isSaving ? undefined : snapshot?.newerOrder;

  function loadNewerOrder() {
    if (!newerOrder) return;
    form.reset(buildDraftValues(newerOrder));
    snapshot?.acceptNewerOrder();
  }

  // Without edits there is nothing to lose, as when an item was added from another screen.
  const canReloadSilently = !isDirty && newerOrder?.allowedActions.includes('edit');
  useEffect(() => {
    if (canReloadSilently) loadNewerOrder();
  });

  if (snapshot && newerOrder && !canReloadSilently) {
    return (
      <OrderChangeNotice newerOrder={newerOrder} step="edit" onReload={loadNewerOrder}>
        <Button
          variant="secondary"
          label={t('orders.conflict.keepMine')}
          onPress={snapshot.acceptNewerOrder}
        />
      </OrderChangeNotice>
    );
  }

  const total = sumAmounts(
    lines.map((line) => calculateLineValue(line, line.packCount * line.packSize, currencyDigits)),
  );
  const invalidLine = lines.find((_line, index) => errors.lines?.[index]);

  const renderButton = (intent: SaveIntent) => (
    <Button
      key={intent}
      variant={intent === 'submit' ? 'primary' : 'secondary'}
      label={t(intent === 'submit' ? 'orders.actions.submit' : 'orders.editor.saveDraft')}
      isLoading={isSaving && lastIntent === intent}
      disabled={!isOnline || (isSaving && lastIntent !== intent)}
      onPress={() => {
        setLastIntent(intent);
        saveOrder(intent);
      }}
      style={footerButtonStyle}
    />
  );

  return (
    <>
      {/* The field with the error may be scrolled out of sight. */}
      {isSubmitted && Object.keys(errors).length > 0 && (
        <FieldError
          message={
            invalidLine
              ? t('orders.checkLine', { name: invalidLine.item.name })
              : t('orders.checkFields')
          }
        />
      )}
      <FormFooter
        summary={<FooterTotal label={t('orders.totals.total')} amount={total} />}
        submitError={omitConflict(submitError)}
        onRetry={() => saveOrder(lastIntent)}
      >
        {saveIntents.map(renderButton)}
      </FormFooter>
    </>
  );
}
