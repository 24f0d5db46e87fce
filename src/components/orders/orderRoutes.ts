import type { Href } from 'expo-router';

export const getOrderHref = (id: string): Href => ({ pathname: '/orders/[id]', params: { id } });

export const getOrderStepHref = (id: string, step: 'edit' | 'receive' | 'reconcile'): Href => ({
  pathname: `/orders/[id]/${step}`,
  params: { id },
});
