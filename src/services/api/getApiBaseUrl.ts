import Constants from 'expo-constants';

/** Reads the server address that the app config took from API_BASE_URL at build time. */
export function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string' || apiBaseUrl === '') {
    throw new Error('extra.apiBaseUrl is missing: set API_BASE_URL when building the app');
  }
  return apiBaseUrl.replace(/\/+$/, '');
}
