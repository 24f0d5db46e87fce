import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/editing/FieldRow';
import { Card, FormTextField, Text } from '@/components/ui';
import type { AccountingConnectionInput } from '@/services/api/generated';
import { zAccountCodes } from '@/services/api/generated/zod.gen';

const MIN_CODE_FIELD_WIDTH = 240;

interface ConnectionFieldsProps {
  control: Control<AccountingConnectionInput>;
  onSubmit: () => void;
}

export function ConnectionFields({ control, onSubmit }: ConnectionFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('accounting.endpoint.title')}>
        <FormTextField
          control={control}
          name="endpoint"
          label={t('accounting.endpoint.label')}
          hint={t('accounting.endpoint.hint')}
          placeholder={t('accounting.endpoint.placeholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </Card>
      <Card title={t('accounting.codes.title')}>
        <Text variant="secondary">{t('accounting.codes.message')}</Text>
        <FieldRow minFieldWidth={MIN_CODE_FIELD_WIDTH}>
          {zAccountCodes.keyof().options.map((account) => (
            <FormTextField
              key={account}
              control={control}
              name={`accountCodes.${account}`}
              label={t(`accounting.accounts.${account}`)}
              hint={t(`accounting.accountHints.${account}`)}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
            />
          ))}
        </FieldRow>
      </Card>
    </>
  );
}
