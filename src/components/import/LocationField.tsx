import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';

interface LocationFieldProps {
  value: string | undefined;
  onChange: (locationId: string) => void;
  disabled: boolean;
}

export function LocationField(props: LocationFieldProps) {
  const { t } = useTranslation();
  const { locations } = useSelectedLocation();
  return (
    <SelectField
      {...props}
      label={t('imports.location.label')}
      placeholder={t('imports.location.placeholder')}
      hint={t('imports.location.hint')}
      options={locations.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
