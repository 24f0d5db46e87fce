export { LocationsPage as default } from '@/components/locations/LocationsPage';
