export { NotFoundPage as default } from '@/components/root/NotFoundPage';
