import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import { isIanaTimeZone } from '@/utils/timeZones';

import type { DeviceServices } from './DeviceServices';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';

function getTimeZone() {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone && isIanaTimeZone(timeZone) ? timeZone : undefined;
}

export const nativeDeviceServices: DeviceServices = {
  keyValueStore: AsyncStorage,
  network: nativeNetworkMonitor,
  haptics: nativeHaptics,
  documentPicker: nativeDocumentPicker,
  openUrl: (url) => Linking.openURL(url),
  generateId: randomUUID,
  getRegionalSettings: () => ({
    currency: getLocales()[0]?.currencyCode ?? undefined,
    timeZone: getTimeZone(),
  }),
};
