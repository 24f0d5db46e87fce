import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, ListRow, Row, StatusBadge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Vendor } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

interface VendorRowProps {
  vendor: Vendor;
  isSelected: boolean;
  onPress: () => void;
}

export function VendorRow({ vendor, ...rowProps }: VendorRowProps) {
  const { t } = useTranslation();
  const { name, contactName, itemCount, openOrderCount, archived } = vendor;
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={name} tone={archived ? 'gray' : 'amber'} size={40} />}
      title={name}
      subtitle={joinDetails(contactName, t('vendors.priceCount', { count: itemCount }))}
      hasChevron
    >
      {openOrderCount > 0 && (
        <Row style={styles.badge}>
          <StatusBadge label={t('vendors.openOrderCount', { count: openOrderCount })} tone="blue" />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
