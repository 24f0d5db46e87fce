export { TransfersPage as default } from '@/components/transfers/TransfersPage';
