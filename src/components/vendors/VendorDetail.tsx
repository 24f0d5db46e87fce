import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, ScrollPane, SegmentedControl } from '@/components/ui';
import { useVendor } from '@/hooks/useVendors';

import { VendorItems } from './VendorItems';
import { VendorOrders } from './VendorOrders';
import { VendorSummaryCard } from './VendorSummaryCard';

const SECTIONS = ['items', 'orders'] as const;

export function VendorDetail({ vendorId }: { vendorId: string }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useVendor(vendorId);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('items');
  return (
    <QueryState query={query}>
      {(vendor) => (
        <ScrollPane onRefresh={() => queryClient.invalidateQueries()}>
          <VendorSummaryCard vendor={vendor} />
          <SegmentedControl
            label={t('vendors.detail.sections')}
            options={SECTIONS.map((value) => ({ value, label: t(`vendors.detail.${value}`) }))}
            value={section}
            onChange={setSection}
          />
          {section === 'items' ? (
            <VendorItems vendor={vendor} />
          ) : (
            <VendorOrders vendorId={vendorId} />
          )}
        </ScrollPane>
      )}
    </QueryState>
  );
}
