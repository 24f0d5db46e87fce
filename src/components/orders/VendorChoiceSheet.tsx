import { useTranslation } from 'react-i18next';

import { Card, ListRow, QueryState, Sheet } from '@/components/ui';
import { useVendorNames } from '@/hooks/useVendorNames';

import { NoVendorsState } from './NoVendorsState';

interface VendorChoiceSheetProps {
  onSelect: (vendorId: string) => void;
  /** Called on dismissal and after `onSelect`. */
  onClose: () => void;
}

export function VendorChoiceSheet({ onSelect, onClose }: VendorChoiceSheetProps) {
  const { t } = useTranslation();
  const vendorsQuery = useVendorNames();

  function selectVendor(vendorId: string) {
    onSelect(vendorId);
    onClose();
  }

  return (
    <Sheet title={t('orders.addToDraft.chooseVendor')} onClose={onClose}>
      <QueryState query={vendorsQuery}>
        {(vendors) =>
          vendors.length === 0 ? (
            <NoVendorsState onLeave={onClose} />
          ) : (
            <Card variant="rows">
              {vendors.map(({ id, name }) => (
                <ListRow
                  key={id}
                  title={name}
                  accessibilityLabel={name}
                  hasChevron
                  onPress={() => selectVendor(id)}
                />
              ))}
            </Card>
          )
        }
      </QueryState>
    </Sheet>
  );
}
