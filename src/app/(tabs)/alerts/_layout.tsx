export { SectionStack as default } from '@/components/shell/SectionStack';

export const unstable_settings = { anchor: 'index' };
