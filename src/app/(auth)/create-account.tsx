export { CreateAccountPage as default } from '@/components/auth/CreateAccountPage';
