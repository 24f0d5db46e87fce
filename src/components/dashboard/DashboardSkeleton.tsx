import { Card, Skeleton, SkeletonRows } from '@/components/ui';

import { DashboardColumns } from './DashboardColumns';
import { TileGrid } from './TileGrid';

const TILE_COUNT = 4;

export function DashboardSkeleton() {
  return (
    <>
      <TileGrid>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Card key={index}>
            <Skeleton width="55%" />
            <Skeleton width="75%" height={44} />
          </Card>
        ))}
      </TileGrid>
      <DashboardColumns main={<SkeletonRows rowCount={4} />} aside={<SkeletonRows />} />
    </>
  );
}
