export { ReconcileOrderPage as default } from '@/components/orders/reconcile/ReconcileOrderPage';
