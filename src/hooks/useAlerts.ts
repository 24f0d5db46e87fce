import { type InfiniteData, useMutation, useQueryClient } from '@tanstack/react-query';

import { type AlertPage, dismissAlert, listAlerts } from '@/services/api/generated';

import { useCursorList } from './useCursorList';

const ALERT_LIST_KEY = ['alerts'];

export function useAlerts(locationId: string | undefined) {
  return useCursorList({
    queryKey: [...ALERT_LIST_KEY, locationId],
    fetchPage: ({ cursor, signal }) => listAlerts({ query: { locationId, cursor }, signal }),
  });
}

export function useDismissAlert() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (id: string) => (await dismissAlert({ path: { id } })).data,
    onSuccess(_alert, id) {
      const removeAlert = (page: AlertPage) => ({
        ...page,
        items: page.items.filter((alert) => alert.id !== id),
      });
      queryClient.setQueriesData<InfiniteData<AlertPage>>(
        { queryKey: ALERT_LIST_KEY },
        (list) => list && { ...list, pages: list.pages.map(removeAlert) },
      );
      // Writing to a list marks it as fresh, although its other alerts may be stale.
      void queryClient.invalidateQueries({ queryKey: ALERT_LIST_KEY, refetchType: 'none' });
    },
  });
}
