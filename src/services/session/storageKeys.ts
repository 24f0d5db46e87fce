export const STORAGE_KEYS = {
  token: 'parwell.token',
  selectedLocationId: 'parwell.selectedLocationId',
} as const;
