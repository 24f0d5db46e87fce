import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type AccountingConnection,
  type AccountingConnectionInput,
  deleteAccountingConnection,
  getAccountingConnection,
  setAccountingConnection,
  testAccountingConnection,
} from '@/services/api/generated';

const CONNECTION_KEY = ['accountingConnection'];

export function useAccountingConnection() {
  return useQuery({
    queryKey: CONNECTION_KEY,
    queryFn: async ({ signal }) => (await getAccountingConnection({ signal })).data,
  });
}

function useCacheConnection() {
  const queryClient = useQueryClient();
  return (connection: AccountingConnection) => queryClient.setQueryData(CONNECTION_KEY, connection);
}

export function useSetAccountingConnection() {
  return useMutation({
    mutationFn: async (body: AccountingConnectionInput) =>
      (await setAccountingConnection({ body })).data,
    onSuccess: useCacheConnection(),
  });
}

export function useDeleteAccountingConnection() {
  return useMutation({
    mutationFn: async () => (await deleteAccountingConnection()).data,
    onSuccess: useCacheConnection(),
  });
}

export function useTestAccountingConnection() {
  return useMutation({
    mutationFn: async () => (await testAccountingConnection()).data,
    meta: { skipsInvalidation: true },
  });
}
