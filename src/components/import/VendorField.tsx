import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useVendorNames } from '@/hooks/useVendorNames';

interface VendorFieldProps {
  value: string | undefined;
  onChange: (vendorId: string) => void;
  disabled: boolean;
}

export function VendorField({ disabled, ...props }: VendorFieldProps) {
  const { t } = useTranslation();
  const { data: vendors = [] } = useVendorNames();
  const hasVendors = vendors.length > 0;
  return (
    <SelectField
      {...props}
      label={t('imports.vendor.label')}
      placeholder={t('imports.vendor.placeholder')}
      hint={t(hasVendors ? 'imports.vendor.hint' : 'imports.vendor.noVendorsHint')}
      options={vendors.map(({ id, name }) => ({ value: id, label: name }))}
      disabled={disabled || !hasVendors}
    />
  );
}
