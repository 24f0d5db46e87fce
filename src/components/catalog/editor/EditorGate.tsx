import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { FailureState, goBack, QueryState, ScrollPage } from '@/components/ui';
import { useCategories } from '@/hooks/useCategories';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useLocations } from '@/hooks/useLocations';
import type { OperationId } from '@/services/api/OperationId';

interface EditorGateProps extends PropsWithChildren {
  title: string;
  operationId: OperationId;
  productQuery?: UseQueryResult;
}

/** Renders `children` once the member may call `operationId` and the form's data has loaded. */
export function EditorGate({ title, operationId, productQuery, children }: EditorGateProps) {
  const isAllowed = useIsAllowed(operationId);
  const queries = [productQuery, useLocations(), useCategories({ includeArchived: true })];
  const unloadedQuery: UseQueryResult | undefined = queries.find((query) => query && !query.data);

  if (isAllowed && !unloadedQuery) return children;
  return (
    <ScrollPage isNarrow title={title} onBack={() => goBack('/catalog')}>
      {isAllowed && unloadedQuery ? (
        <QueryState query={unloadedQuery}>{() => null}</QueryState>
      ) : (
        <FailureState failure="forbidden" />
      )}
    </ScrollPage>
  );
}
