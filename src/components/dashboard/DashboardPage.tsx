import { useTranslation } from 'react-i18next';

import { FirstUseState } from '@/components/catalog/FirstUseState';
import { LocationSwitcher, QueryState, ScrollPage } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useMember } from '@/context/SessionContext';
import { useDashboard } from '@/hooks/useDashboard';
import type { Dashboard } from '@/services/api/generated';

import { calculateValueShares } from './calculateValueShares';
import { DashboardColumns } from './DashboardColumns';
import { DashboardSkeleton } from './DashboardSkeleton';
import { LocationTotalsCard } from './LocationTotalsCard';
import { RecentActivityCard } from './RecentActivityCard';
import { SummaryTiles } from './SummaryTiles';
import { TasksCard } from './TasksCard';
import { ValueShareCard } from './ValueShareCard';

function DashboardContent({ dashboard }: { dashboard: Dashboard }) {
  const { locations } = dashboard.stock;
  const valueShares = calculateValueShares(locations);
  const hasChart = valueShares.length > 1;
  return (
    <>
      <SummaryTiles dashboard={dashboard} />
      <DashboardColumns
        isStacked={!hasChart}
        main={
          <>
            <LocationTotalsCard locations={locations} transfers={dashboard.transfers} />
            <TasksCard dashboard={dashboard} />
            {hasChart && <ValueShareCard shares={valueShares} />}
          </>
        }
        aside={<RecentActivityCard entries={dashboard.recentActivity} />}
      />
    </>
  );
}

export function DashboardPage() {
  const { t } = useTranslation();
  const { organization } = useMember();
  const { locationId } = useSelectedLocation();
  const query = useDashboard(locationId);
  return (
    <ScrollPage
      title={t('dashboard.title')}
      subtitle={organization.name}
      actions={<LocationSwitcher />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) =>
          dashboard.hasProducts ? <DashboardContent dashboard={dashboard} /> : <FirstUseState />
        }
      </QueryState>
    </ScrollPage>
  );
}
