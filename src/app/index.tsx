export { EntryPage as default } from '@/components/root/EntryPage';
