export { JoinPage as default } from '@/components/auth/JoinPage';
