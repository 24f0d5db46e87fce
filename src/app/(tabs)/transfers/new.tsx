export { NewTransferPage as default } from '@/components/transfers/editor/NewTransferPage';
