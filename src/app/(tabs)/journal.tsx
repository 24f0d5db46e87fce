export { JournalPage as default } from '@/components/journal/JournalPage';
